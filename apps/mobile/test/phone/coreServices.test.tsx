import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { addNetworkStateListener } from "expo-network";
import * as SecureStore from "expo-secure-store";
import { AppState, Platform } from "react-native";
import { MomentInput } from "../../components/ui/MomentInput";
import { createAuthService } from "../../services/auth/authService";
import { secureVault } from "../../services/auth/secureVault";
import { expoNetwork } from "../../services/device/expoNetwork";
import { phoneStorage } from "../../services/device/phoneStorage";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

test("storage reads back what was written, by prefix, and takes empty lists", async () => {
  await phoneStorage.write([
    ["work/1", "a"],
    ["cache/1", "b"],
  ]);
  await phoneStorage.write([]);
  await phoneStorage.remove([]);
  expect(await phoneStorage.keys("work/")).toEqual(["work/1"]);
  await phoneStorage.remove(["cache/1"]);
  expect(await phoneStorage.read(["cache/1", "work/1"])).toEqual([undefined, "a"]);
});

test("a keychain that throws while the phone is locked signs nobody out", async () => {
  await createAuthService(secureVault, null).hold("me", { accessToken: "access", refreshToken: "refresh" });
  const restarted = createAuthService(secureVault, null);
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("User interaction is not allowed"));
  await expect(restarted.withAccessToken("me", async (token) => token)).rejects.toThrow("not allowed");
  await expect(restarted.withAccessToken("me", async (token) => token)).resolves.toBe("access");
  await restarted.release();
  expect(await secureVault.read()).toBeNull();
});

test("the network reports a lost connection, and a return to the foreground as a time to try again", () => {
  const heard = [];
  expoNetwork.watch((connected) => heard.push(connected));
  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  AppState.addEventListener.mock.lastCall[1]("active");
  expect(heard).toEqual([false, true]);
});

test("the platform's own picker gives a plain date", () => {
  const onChange = jest.fn();
  const lateEvening = new Date(2027, 2, 28, 23, 30);
  render(<MomentInput label="Date" mode="date" value="2027-01-09" onChange={onChange} />);
  if (Platform.OS === "android") {
    jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(({ onValueChange }) => onValueChange({}, lateEvening));
    fireEvent.press(screen.getByLabelText("Date, Sat 9 Jan 2027"));
  } else {
    fireEvent(screen.getByLabelText("Date"), "change", { nativeEvent: { timestamp: lateEvening.getTime() } });
  }
  expect(onChange).toHaveBeenCalledWith("2027-03-28");
});
