import { fireEvent, render, screen } from "@testing-library/react-native";
import { BarChart } from "../../components/charts/BarChart";
import { LineChart } from "../../components/charts/LineChart";
import { PERCENT_AXIS } from "../../components/charts/scales";

const touchAt = (locationX) => ({ nativeEvent: { locationX, locationY: 50 } });

async function draw(chart) {
  await render(chart);
  const plot = screen.getByRole("img");
  await fireEvent(plot, "layout", { nativeEvent: { layout: { width: 300 } } });
  return plot;
}

test("a finger reads each point of a line, and a gap is neither drawn nor spoken as zero", async () => {
  const points = [
    { day: "2027-01-04", value: 50, detail: "5 of 10" },
    { day: "2027-01-11", value: null, detail: "No attempts" },
    { day: "2027-01-18", value: 100, detail: "4 of 4" },
  ];
  const plot = await draw(<LineChart {...PERCENT_AXIS} label="Rate" series={[{ name: "Ollie", points }]} />);
  expect(plot).toHaveAccessibleName("Rate. 4 Jan 2027: 50%, 5 of 10. 18 Jan 2027: 100%, 4 of 4.");
  expect(JSON.stringify(screen.toJSON())).toContain('"d":"M52,81ZM288,10Z"');
  expect(screen.getByText("4 of 4 · 18 Jan 2027")).toBeOnTheScreen();
  await fireEvent(plot, "responderGrant", touchAt(60));
  expect(screen.getByText("5 of 10 · 4 Jan 2027")).toBeOnTheScreen();
  await fireEvent(plot, "responderMove", touchAt(170));
  expect(screen.getByText("No attempts · 11 Jan 2027")).toBeOnTheScreen();
});

test("lifting the finger chooses a bar, and scrolling away chooses none", async () => {
  const onChoose = jest.fn();
  const bars = ["First", "Second", "Third"].map((label) => ({ label, value: 2, outOf: 5 }));
  const plot = await draw(<BarChart label="Landings" bars={bars} format={String} chosen={1} onChoose={onChoose} />);
  await fireEvent(plot, "responderGrant", touchAt(290));
  await fireEvent(plot, "responderTerminate");
  expect(screen.getByText("Second")).toBeOnTheScreen();
  await fireEvent(plot, "responderRelease", touchAt(0));
  expect(onChoose.mock.calls).toEqual([[0]]);
});
