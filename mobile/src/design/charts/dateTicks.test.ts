import { listDateTicks } from './dateTicks';

function listLabels(...parameters: Parameters<typeof listDateTicks>): string[] {
  return listDateTicks(...parameters).map(({ label }) => label);
}

describe('listDateTicks', () => {
  it('labels a short range by weekday', () => {
    expect(listLabels('2027-01-11', '2027-01-13', 5)).toEqual(['Mon 11', 'Tue 12', 'Wed 13']);
  });

  it('aligns weekly ticks with the anchor date', () => {
    expect(listLabels('2026-12-21', '2027-01-11', 4, '2027-01-09')).toEqual([
      '26 Dec',
      '2 Jan',
      '9 Jan',
    ]);
  });

  it('labels January with its year', () => {
    expect(listLabels('2026-10-15', '2027-02-15', 5)).toEqual(['Nov', 'Dec', '2027', 'Feb']);
  });

  it('steps by years across a decade', () => {
    expect(listLabels('2017-02-01', '2027-01-11', 6)).toEqual([
      '2018',
      '2020',
      '2022',
      '2024',
      '2026',
    ]);
  });
});
