import { connectTill, openForecourt } from '@/test/bridge/linkRig';
import { manualClock } from '@/test/doubles/manualClock';
import { eventually } from '@/test/eventually';

const at = time => `2027-01-15T${time}:00.000Z`;

async function offer(station, time, price, priceChanges = []) {
  const { bridgeLink } = await connectTill(station);
  await bridgeLink.request({
    name: 'setPrices',
    list: { asOf: at(time), grades: [{ price, priceChanges, nozzles: [{ pumpNo: 1, nozzleNo: 1 }] }] },
  });
  bridgeLink.stop();
  return station.pump.nozzles[0].unitPrice;
}

test('a till with an older cache cannot undo a price, also after a restart', async () => {
  const station = await openForecourt();
  expect(await offer(station, '11:00', 1850)).toBe(1850);
  expect(await offer(station, '09:00', 1650)).toBe(1850);
  await station.restartBridge();
  expect(await offer(station, '10:00', 1650)).toBe(1850);
  expect(await offer(station, '11:30', 1700)).toBe(1700);
});

test('a scheduled price comes in on time with no till connected, unless a later pull has cancelled it', async () => {
  const clock = manualClock(at('12:00'));
  const station = await openForecourt({ clock });
  const schedule = [
    { from: at('12:01'), price: 1850 },
    { from: at('12:02'), price: 1999 },
  ];
  expect(await offer(station, '11:00', 1650, schedule)).toBe(1650);
  clock.advance(60_000);
  await eventually(() => expect(station.pump.nozzles[0].unitPrice).toBe(1850));

  await offer(station, '12:01', 1850);
  clock.advance(120_000);
  expect(await offer(station, '11:00', 1650, schedule)).toBe(1850);
});
