import { act, render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Text } from "react-native";
import Toast from "react-native-toast-message";
import { SheetHost } from "../../components/ui/Confirm";
import { Field } from "../../components/ui/Field";
import { Sheet } from "../../components/ui/Sheet";
import { ErrorBanner } from "../../components/ui/States";
import { Toasts } from "../../components/ui/Toasts";
import { describeFailure } from "../../lib/failure";
import { Unreachable } from "../../services/sync/syncService";

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.useRealTimers());

async function renderSheets(titles) {
  // bottom-sheet warns that the mocked ScrollView has no native handle.
  jest.spyOn(console, "warn").mockImplementation(() => {});
  render(
    <SheetHost>
      <Text>Screen</Text>
      {titles.map((title) => (
        <Sheet key={title} title={title} onClose={() => {}} />
      ))}
    </SheetHost>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test("a screen with no sheet is readable", async () => {
  await renderSheets([]);
  expect(screen.getByText("Screen")).toBeTruthy();
});

test("a sheet hides the screen behind it", async () => {
  await renderSheets(["Options"]);
  expect(screen.getByText("Options")).toBeTruthy();
  expect(screen.queryByText("Screen")).toBeNull();
});

test("only the topmost of two sheets is readable", async () => {
  await renderSheets(["Options", "Delete?"]);
  expect(screen.getByText("Delete?")).toBeTruthy();
  expect(screen.queryByText("Options")).toBeNull();
});

test("a toast is announced", () => {
  render(<Toasts />);
  act(() => Toast.show({ type: "error", text1: "Not saved", text2: "Try again." }));
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Not saved. Try again."]]);
});

test("a field's error is announced with its label", () => {
  render(<Field label="Name" error="Enter a name." />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Name: Enter a name."]]);
});

test("an error banner is announced", () => {
  const error = new Unreachable();
  render(<ErrorBanner error={error} retry={() => {}} />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([[describeFailure(error).title]]);
});
