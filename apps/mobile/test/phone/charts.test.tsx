import { fireEvent, render, screen } from "@testing-library/react-native";
import { BarChart } from "../../components/charts/BarChart";
import { LineChart } from "../../components/charts/LineChart";
import { PERCENT_AXIS } from "../../components/charts/scales";
import { OutcomeDots } from "../../components/mastery/OutcomeDots";

const createTouch = (locationX) => ({ nativeEvent: { locationX, locationY: 50 } });

/** Lays the chart out 300 points wide, and returns its plot area. */
async function renderChart(chart) {
  await render(chart);
  const plot = screen.getByRole("img");
  await fireEvent(plot, "layout", { nativeEvent: { layout: { width: 300 } } });
  return plot;
}

describe("a line chart with a gap", () => {
  const points = [
    { day: "2027-01-04", value: 50, detail: "5 of 10" },
    { day: "2027-01-11", value: null, detail: "No attempts" },
    { day: "2027-01-18", value: 100, detail: "4 of 4" },
  ];
  const chart = <LineChart {...PERCENT_AXIS} label="Rate" series={[{ name: "Ollie", points }]} />;

  test("summarises only the measured points for screen readers", async () => {
    expect(await renderChart(chart)).toHaveAccessibleName("Rate. 4 Jan 2027: 50%, 5 of 10. 18 Jan 2027: 100%, 4 of 4.");
  });

  test("draws no segment across the gap", async () => {
    await renderChart(chart);
    const twoUnconnectedPoints = "M52,81ZM288,10Z";
    expect(JSON.stringify(screen.toJSON())).toContain(`"d":"${twoUnconnectedPoints}"`);
  });

  test("reads the latest point until it is touched", async () => {
    await renderChart(chart);
    expect(screen.getByText("4 of 4 · 18 Jan 2027")).toBeOnTheScreen();
  });

  test("reads the point under a moving finger", async () => {
    const plot = await renderChart(chart);
    await fireEvent(plot, "responderGrant", createTouch(60));
    expect(screen.getByText("5 of 10 · 4 Jan 2027")).toBeOnTheScreen();
    await fireEvent(plot, "responderMove", createTouch(170));
    expect(screen.getByText("No attempts · 11 Jan 2027")).toBeOnTheScreen();
  });
});

describe("a bar chart", () => {
  const bars = ["First", "Second", "Third"].map((label) => ({ label, value: 2, outOf: 5 }));
  const renderBars = (onChoose) =>
    renderChart(<BarChart label="Landings" bars={bars} format={String} chosen={1} onChoose={onChoose} />);

  test("chooses the bar on which the finger is lifted", async () => {
    const onChoose = jest.fn();
    await fireEvent(await renderBars(onChoose), "responderRelease", createTouch(0));
    expect(onChoose.mock.calls).toEqual([[0]]);
  });

  test("keeps the chosen bar when a touch turns into a scroll", async () => {
    const onChoose = jest.fn();
    const plot = await renderBars(onChoose);
    await fireEvent(plot, "responderGrant", createTouch(290));
    await fireEvent(plot, "responderTerminate");
    expect(screen.getByText("Second")).toBeOnTheScreen();
    expect(onChoose).not.toHaveBeenCalled();
  });
});

test("a screen reader reaches the outcome dots as one image with their counts", async () => {
  await render(<OutcomeDots outcomes="10 11" />);
  expect(screen.getByRole("img")).toHaveAccessibleName("3 of the last 4 landed");
});
