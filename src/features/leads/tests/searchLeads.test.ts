import { buildLead } from '../../../../dev/testing/recordBuilders';
import { searchLeads } from '../domain/searchLeads';

const LEADS = [
  buildLead({ name: 'Tuấn Nguyễn', phone: '+61412345678', siteAddress: '6 Ironbark Court' }),
  buildLead({ name: "Sofia O'Brien", phone: '+61498765432', siteAddress: null }),
];

test('folds letters that have no decomposition', () => {
  expect(searchLeads([buildLead({ name: 'Łukasz Yılmaz' })], 'lukasz yilmaz')).toHaveLength(1);
});

test.each([
  ['name without accents', 'nguyen', ['Tuấn Nguyễn']],
  ['words in any order', 'nguyen tuan', ['Tuấn Nguyễn']],
  ['name with a typographic apostrophe', 'O’Brien', ["Sofia O'Brien"]],
  ['address', 'ironbark', ['Tuấn Nguyễn']],
  ['phone in national form', '0498 765', ["Sofia O'Brien"]],
  ['blank query', ' ', ['Tuấn Nguyễn', "Sofia O'Brien"]],
  ['unknown text', 'zebra', []],
])('searches by %s', (_name, query, expectedNames) => {
  expect(searchLeads(LEADS, query).map(lead => lead.name)).toEqual(expectedNames);
});
