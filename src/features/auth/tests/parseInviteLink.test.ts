import { parseInviteLink } from '../domain/parseInviteLink';

test('decodes the code and e-mail', () => {
  expect(parseInviteLink('ridgecap://invite?code=7K2M9QXD&email=dana%2Bhome%40example.com')).toEqual({
    code: '7K2M9QXD',
    email: 'dana+home@example.com',
  });
});

test.each([
  '',
  'ridgecap://invite',
  'ridgecap://invite?code=SHORT&email=',
  'ridgecap://invite?code=7K2M9QXD&email=%E0%A4%A',
  'https://example.com/invite?code=7K2M9QXD&email=',
])('ignores %j', url => {
  expect(parseInviteLink(url)).toBeNull();
});
