import { createHostFormValues, hostFormSchema, type HostFormValues } from './hostForm';

function parseForm(values: Partial<HostFormValues>) {
  return hostFormSchema.safeParse({
    ...createHostFormValues(),
    address: 'studio',
    username: 'dev',
    ...values,
  });
}

test.each([
  [' Studio.local ', 'Studio.local', '22', 'dev'],
  ['me@studio', 'studio', '22', 'me'],
  ['studio:2222', 'studio', '2222', 'dev'],
  ['ssh://me@studio:2222', 'studio', '2222', 'me'],
  ['ssh://me@studio/', 'studio', '22', 'me'],
  ['ssh -p 2222 me@studio', 'studio', '2222', 'me'],
  ['ssh -A -i ~/.ssh/id -l me studio -p2222', 'studio', '2222', 'me'],
  ['me@example.com@studio', 'studio', '22', 'me@example.com'],
  ['[fd7a::1]:2222', 'fd7a::1', '2222', 'dev'],
  ['fd7a::1', 'fd7a::1', '22', 'dev'],
])('fills the fields from the address "%s"', (text, address, port, username) => {
  expect(parseForm({ address: text }).data).toMatchObject({ address, port, username });
});

test('leaves spaces in a password', () => {
  expect(parseForm({ password: '  secret ' }).data?.password).toBe('  secret ');
});

test('names an unnamed host after its address', () => {
  expect(parseForm({ name: ' ', address: 'me@studio' }).data?.name).toBe('studio');
});

test.each<[string, Partial<HostFormValues>]>([
  ['address', { address: '' }],
  ['address', { address: 'my computer' }],
  ['address', { address: 'https://studio' }],
  ['port', { port: '70000' }],
  ['port', { port: '0' }],
  ['port', { address: 'studio:ssh' }],
  ['username', { username: ' ' }],
  ['privateKey', { authMethod: 'key' }],
])('reports an error beside %s for %j', (fieldName, values) => {
  expect(parseForm(values).error?.issues.map(({ path }) => path)).toEqual([[fieldName]]);
});

test('needs no key text when a key is stored or generated', () => {
  expect(parseForm({ authMethod: 'key', publicKey: 'ssh-ed25519 AAAA' }).success).toBe(true);
});
