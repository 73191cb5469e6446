import { type ReactElement, useState } from "react";
import { Pressable, Text } from "react-native";

/** The least that a tap can cost in this build. The benchmark measures the logger against it. */
export function BareCounter(): ReactElement {
  const [count, setCount] = useState(0);
  return (
    <Pressable role="button" aria-label="Count" className="h-16" onPress={() => setCount(count + 1)}>
      <Text>{count}</Text>
    </Pressable>
  );
}
