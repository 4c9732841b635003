import { FrameSeal } from './pairing';

test("a seal is the one in the protocol's documented example", () => {
  const seal = new FrameSeal('till', { key: 'k'.repeat(20), bridgeNonce: 'b'.repeat(16), tillNonce: 't'.repeat(16) });
  expect(seal.apply({})).toBe('bdfb4ebf7726d272c6152613fac220798472a3e8d36f72910e661a816d8280d0{}');
});
