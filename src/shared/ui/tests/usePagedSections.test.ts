import { act, renderHook } from '@testing-library/react-native';
import { usePagedSections } from '../layout/usePagedSections';

const SECTIONS = [{ data: Array(130).fill('first') }, { data: [] }, { data: Array(90).fill('second') }];

function renderPaging() {
  const renderedCounts: number[][] = [];
  const hook = renderHook(
    (filterKey: string) => {
      const paging = usePagedSections(SECTIONS, filterKey, 12);
      renderedCounts.push(paging.visibleSections.map(section => section.data.length));
      return paging;
    },
    { initialProps: 'all' },
  );
  return { ...hook, renderedCounts };
}

test('adds a page across sections', () => {
  const { result, renderedCounts } = renderPaging();

  act(() => result.current.addPage());

  expect(renderedCounts).toEqual([[100], [130, 70]]);
});

test('renders a screenful before the first page of a new filter', () => {
  const { rerender, renderedCounts } = renderPaging();

  rerender('mine');

  expect(renderedCounts).toEqual([[100], [12], [100]]);
});
