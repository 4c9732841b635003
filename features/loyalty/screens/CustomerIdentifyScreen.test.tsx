import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { CUSTOMERS } from '@/dev/sample/codes';
import { fill, see, tap, usePhone } from '@/test/screens/usePhone';

jest.mock('expo-camera', () => ({ CameraView: () => null, useCameraPermissions: jest.fn() }));

const phone = usePhone();
const { gold, silver } = CUSTOMERS;

async function openIdentify(permission) {
  useCameraPermissions.mockReturnValue([permission]);
  const till = await phone.open();
  await tap('Add customer');
  await see('Card or phone number');
  return till;
}

test('with the camera denied, a typed phone number attaches the customer', async () => {
  const till = await openIdentify({ granted: false });
  await see('The camera is not available');
  await fill('Card or phone number', '7000');
  await tap('Find');
  await see('Customer not found');

  await fill('Card or phone number', gold.phone);
  await tap('Find');
  await see('2,450');
  await tap('Attach');
  await waitFor(() => expect(till.cart.draft?.customerId).toBe(gold.id));
});

test('five camera callbacks make one lookup, and a hand scanner is heard with no field focused', async () => {
  const till = await openIdentify({ granted: true });
  const requests = jest.spyOn(till.internet, 'intercept');
  await waitFor(() => expect(screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned).toBeDefined());
  const { onBarcodeScanned } = screen.UNSAFE_getByType(CameraView).props;
  for (let frame = 0; frame < 5; frame++) onBarcodeScanned({ data: gold.cardCode });
  await see('2,450');
  expect(requests.mock.calls.filter(([{ url }]) => url.includes('by-code'))).toHaveLength(1);

  fireEvent(screen.UNSAFE_getByProps({ showSoftInputOnFocus: false }), 'submitEditing', { nativeEvent: { text: silver.cardCode } });
  await see('Silver');
});
