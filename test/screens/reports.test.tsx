import { act, fireEvent, within } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { Rect, Text as SvgText } from 'react-native-svg';

import { palettes } from '@/theme/palette';

import { pickDateTime, renderApp, screen, tap } from '../support/renderApp';
import { addExpense, addSale, createTradingSalon } from '../support/reports';
import { createSalon } from '../support/salon';

const renderReports = ({ salon }) => renderApp({ salon, url: '/reports' });

function setFontScale(fontScale) {
  const metrics = { width: 390, height: 844, scale: 2, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}

const getChartLabels = (chart) =>
  within(chart)
    .UNSAFE_getAllByType(SvgText)
    .map(({ props }) => props.children.trim());

function pressFirstBar(chart) {
  const bar = within(chart)
    .UNSAFE_getAllByType(Rect)
    .find(({ props }) => props.fill === palettes.light.earningsFill);
  const [touchOverlay] = chart.findAll(({ props }) => props.onStartShouldSetResponderCapture);
  const nativeEvent = { locationX: bar.props.x + 1, locationY: bar.props.y + 1 };
  return act(async () =>
    fireEvent(touchOverlay, 'responderRelease', { nativeEvent, preventDefault: jest.fn() }),
  );
}

beforeEach(() => setFontScale(1));

describe('figures', () => {
  test('the change against a loss is shown as an amount', async () => {
    const fixture = createSalon();
    addExpense(fixture, '2027-02-20', 100);
    addSale(fixture, '2027-03-02', 50);
    await renderReports(fixture);
    expect(
      screen.getByLabelText('Profit ₩50, +₩150 against the previous period'),
    ).toBeOnTheScreen();
  });

  test('an unfinished month is also compared with the same days of the previous one', async () => {
    const fixture = createSalon();
    addSale(fixture, '2027-02-10', 40_000);
    addSale(fixture, '2027-02-11', 60_000);
    addSale(fixture, '2027-03-02', 50_000);
    await renderReports(fixture);
    const [incomeCell] = screen.getAllByRole('button', { name: 'Was ₩40,000' });
    expect(incomeCell).toHaveTextContent(/Income.*\+25%/);
  });

  test('90,000 for 150 minutes shows 36,000 an hour', async () => {
    const fixture = createSalon();
    const services = [{ ...fixture.service('extension'), durationMin: 150 }];
    addSale(fixture, '2027-03-02', 90_000, { services });
    await renderReports(fixture);
    expect(await screen.findByText('₩36,000/h')).toBeOnTheScreen();
  });

  test('a figure opens its entries, and an entry opens its payment', async () => {
    const fixture = createTradingSalon();
    const { router } = await renderReports(fixture);
    await tap(/^Money received \$377\.00/);
    expect(screen.getByText('5 entries')).toBeOnTheScreen();
    await tap(/Tip · Card/);
    expect(router.getPathname()).toBe(`/payment/${fixture.rows('payments')[0].id}`);
  });

  test('an invalid link to a list shows the not-found screen', async () => {
    await renderApp({ salon: createSalon().salon, url: '/report-entries?figure=income&from=x' });
    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });
});

describe('periods', () => {
  test('the day report moves to the new day at midnight', async () => {
    const { services } = await renderReports(createSalon());
    await tap('Day', 'radio');
    services.clock.set('2027-03-11T00:00');
    await act(async () => jest.advanceTimersByTime(5000));
    expect(screen.getByText('Thu, Mar 11')).toBeOnTheScreen();
  });

  test('a custom range includes both of its ends', async () => {
    await renderReports(createTradingSalon());
    await tap('Range', 'radio');
    await pickDateTime('First day', '2027-03-02');
    await pickDateTime('Last day', '2027-03-05');
    await tap('Show report');
    expect(screen.getByLabelText(/^Income \$125\.00/)).toBeOnTheScreen();
  });

  test('a range that ends before it starts shows a field error', async () => {
    await renderReports(createSalon());
    await tap('Range', 'radio');
    await pickDateTime('Last day', '2027-02-01');
    await tap('Show report');
    expect(screen.getByText('The last day can’t be before the first.')).toBeOnTheScreen();
  });
});

describe('charts', () => {
  test('the service chart labels each bar with its category and full amount', async () => {
    await renderReports(createTradingSalon());
    const chart = await screen.findByLabelText('Income by service type: Art $60.00, Gel $45.00');
    expect(getChartLabels(chart)).toEqual(['$60.00', '$45.00', 'Art', 'Gel']);
  });

  test.each([
    ['en', 'VND', 300_000_000, '300M', /^Income by day/],
    ['vi', 'VND', 300_000_000, '300 tr', /^Doanh thu theo ngày/],
    ['ko', 'KRW', 1_500_000, '150만', /^일별 매출/],
  ])('in %s the axis writes %s %d as %s', async (language, currency, amount, expected, title) => {
    const fixture = createSalon({ language, currency });
    addSale(fixture, '2027-03-02', amount);
    await renderReports(fixture);
    expect(getChartLabels(await screen.findByLabelText(title))).toContain(expected);
  });

  test('pressing a day’s bar shows that day’s income', async () => {
    await renderReports(createTradingSalon());
    await pressFirstBar(await screen.findByLabelText(/^Income by day/));
    expect(screen.getByRole('button', { name: 'Tue, Mar 2' })).toHaveTextContent(/\$65\.00/);
  });

  test('the table shows each share as a percentage', async () => {
    await renderReports(createTradingSalon());
    await tap('Table');
    expect(screen.getByText('Tue, Mar 2 · 52%')).toBeOnTheScreen();
  });

  test('large system text starts with the table', async () => {
    setFontScale(2);
    await renderReports(createTradingSalon());
    expect(await screen.findByText('Art · 57.1%')).toBeOnTheScreen();
  });
});

describe('PDF export', () => {
  test('shares the statement for the period on screen', async () => {
    const { services } = await renderReports(createTradingSalon());
    await tap('Previous period');
    await tap('Export PDF');
    expect(services.printer.sharePdf).toHaveBeenCalledWith(
      expect.stringContaining('Feb 1 – Feb 28, 2027'),
      'cache/exports/topcoat-2027-02-01_2027-02-28.pdf',
    );
  });

  test('shows an error when printing fails', async () => {
    const { services } = await renderReports(createSalon());
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    services.printer.sharePdf.mockRejectedValueOnce(new Error('PDF not rendered'));
    await tap('Export PDF');
    expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
  });
});
