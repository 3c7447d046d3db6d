import { hashNonce } from './hashNonce';

it('returns the SHA-256 in zero-padded lower-case hexadecimal', async () => {
  expect(await hashNonce('abc')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
