import fc from 'fast-check';
import { createHostFormValues, hostFormSchema } from './hostForm';
import { parseAddress } from './parseAddress';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const account = fc.record({
  username: fc.stringMatching(/^[a-z_][\w.-]{0,15}$/),
  address: fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6()),
  port: fc.integer({ min: 1, max: 65535 }).map(String),
});

test('reads an account back from every form that people type', () => {
  const property = fc.property(account, ({ username, address, port }) => {
    const host = address.includes(':') ? `[${address}]` : address;
    const texts = [
      ` ${username}@${host}:${port} `,
      `ssh://${username}@${host}:${port}/`,
      `ssh -p ${port} ${username}@${address}`,
      `ssh -A ${address} -l ${username} -p${port}`,
    ];

    for (const text of texts) expect(parseAddress(text)).toEqual({ username, address, port });
  });

  fc.assert(property);
});

test('an address that the form accepts stays the same when it is saved again', () => {
  const unit = fc.constantFrom(...'@:[]/ -.%aé1\n', 'ssh', 'ssh ', 'ssh://', '-p', '22');

  const property = fc.property(fc.string({ unit }), address => {
    const values = hostFormSchema.safeParse({ ...createHostFormValues(), username: 'me', address });
    if (values.success) expect(hostFormSchema.safeParse(values.data).data).toEqual(values.data);
  });

  fc.assert(property, { numRuns: 5000 });
});
