import { createInviteSchema, createSignInSchema } from '../domain/authSchemas';

const INVITE = { code: '7K2M9QXD', email: 'member@example.com', password: 'test-password' };

test.each([' 7k2m 9qxd ', '7K2M-9QXD', '7K2M–9QXD'])('normalizes the code %p', code => {
  expect(createInviteSchema().parse({ ...INVITE, code }).code).toBe('7K2M9QXD');
});

test.each([
  ['code', '7K2M 9QX'],
  ['password', 'seven77'],
])('rejects a %s of 7 characters', (fieldName, value) => {
  const result = createInviteSchema().safeParse({ ...INVITE, [fieldName]: value });

  expect(result.error?.issues.map(issue => issue.path)).toEqual([[fieldName]]);
});

test('keeps the spaces around a password', () => {
  expect(createSignInSchema().parse({ ...INVITE, password: ' pass ' }).password).toBe(' pass ');
});
