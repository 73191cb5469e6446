import { randomUUID } from "node:crypto";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { Provider } from "react-redux";
import { ServicesContext } from "../../hooks/useServices";
import { Conversation } from "../../roles/shared/screens/Conversation";
import { api, buildSyncPage, launchApp, PARENT_ID, setAppState } from "./support/chatApp";
import { permissionsModule } from "./support/nativeNotifications";

jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/mock"));

const Stack = createNativeStackNavigator();

const THREAD_ID = randomUUID();
const SENDER_ID = randomUUID();
const ATHLETE_ID = randomUUID();
const MESSAGE = {
  id: "message-id",
  threadId: THREAD_ID,
  position: 1,
  senderId: SENDER_ID,
  body: "Ava rode well today.",
  videoId: null,
  sentAt: "2027-01-09T10:00:00Z",
  readAt: null,
};
const THREAD = {
  id: THREAD_ID,
  coachId: SENDER_ID,
  parentId: PARENT_ID,
  athleteId: ATHLETE_ID,
  blockedBy: [],
  lastMessage: MESSAGE,
  unread: 1,
};
const MEMBERS = [
  { id: SENDER_ID, displayName: "Cal Coach", status: "active", athleteIds: [] },
  { id: PARENT_ID, displayName: "Pat Stone", status: "active", athleteIds: [ATHLETE_ID] },
  { id: ATHLETE_ID, displayName: "Ava Stone", status: "active", athleteIds: [] },
];

function advanceTime() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

async function renderConversation() {
  api.pull.mockResolvedValue(buildSyncPage({ members: MEMBERS, threads: [THREAD], messages: [MESSAGE] }));
  const { store, services } = await launchApp();
  const params = { athleteId: ATHLETE_ID, withId: SENDER_ID };
  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Thread" component={Conversation} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    </ServicesContext>,
  );
  await advanceTime();
}

function sendReply() {
  fireEvent.changeText(screen.getByLabelText("Message"), "Thank you!");
  fireEvent.press(screen.getByLabelText("Send"));
}

function scrollListTo(offset) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: 390, height: 2000 },
    layoutMeasurement: { width: 390, height: 600 },
  };
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent });
}

/** Fires the layout event that the list gets when the keyboard opens. */
function openKeyboard() {
  ScrollView.prototype.scrollToEnd.mockClear();
  fireEvent(screen.getByLabelText("Conversation"), "layout", { nativeEvent: { layout: { width: 390, height: 300 } } });
}

test("opening the keyboard keeps the list at its end", async () => {
  await renderConversation();
  openKeyboard();
  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});

test("opening the keyboard doesn't move a list that the user scrolled up", async () => {
  await renderConversation();
  scrollListTo(1400);
  scrollListTo(500);
  openKeyboard();
  expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalled();
});

test("sending clears the composer", async () => {
  await renderConversation();
  sendReply();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("the push permission is offered after the user sends a message", async () => {
  await renderConversation();
  expect(screen.queryByText("Turn on")).toBeNull();
  sendReply();
  await act(async () => fireEvent.press(screen.getByText("Turn on")));
  expect(permissionsModule.requestPermissionsAsync).toHaveBeenCalled();
});

test("an open thread is marked as read only in the foreground", async () => {
  await setAppState("background");
  await renderConversation();
  expect(api.readThread).not.toHaveBeenCalled();
  await act(() => setAppState("active"));
  await advanceTime();
  expect(api.readThread).toHaveBeenCalledWith({ params: { id: THREAD_ID }, body: { upTo: 1 } });
});
