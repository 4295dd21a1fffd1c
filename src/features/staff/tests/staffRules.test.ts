import { buildInvite, buildMember } from '../../../../dev/testing/recordBuilders';
import { isInviteExpired, isLastAdmin, listStaffMembers, listUnusedStaffInvites } from '../domain/staffRules';

test('sorts staff by name, ignoring case and accents', () => {
  const members = ['Zoe', 'Élodie', 'amara'].map(name => buildMember({ name }));

  expect(listStaffMembers(members).map(member => member.name)).toEqual(['amara', 'Élodie', 'Zoe']);
});

test('omits customers from the staff', () => {
  expect(listStaffMembers([buildMember({ role: 'customer' })])).toEqual([]);
});

test.each([{ role: 'customer' }, { usedAt: '2026-11-03T00:00:00.000000Z' }] as const)(
  'omits an invite with %j',
  overrides => {
    expect(listUnusedStaffInvites([buildInvite(overrides)])).toEqual([]);
  },
);

test.each([
  ['2026-11-08T23:59:59Z', false],
  ['2026-11-09T00:00:00Z', true],
])('at %s, an invite that ends on 9 November has isInviteExpired=%s', (now, expected) => {
  const invite = buildInvite({ expiresAt: '2026-11-09T00:00:00.000000Z' });

  expect(isInviteExpired(invite, new Date(now))).toBe(expected);
});

test.each([
  [{ role: 'sales', active: true }, true],
  [{ role: 'admin', active: false }, true],
  [{ role: 'admin', active: true }, false],
] as const)('beside a member with %j, an admin has isLastAdmin=%s', (overrides, expected) => {
  const admin = buildMember({ role: 'admin' });

  expect(isLastAdmin(admin, [admin, buildMember(overrides)])).toBe(expected);
});
