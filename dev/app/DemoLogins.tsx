import { Avatar } from "@rollaway/mobile/components/ui/Avatar";
import { Section } from "@rollaway/mobile/components/ui/Card";
import { Row } from "@rollaway/mobile/components/ui/Row";
import { useAction } from "@rollaway/mobile/hooks/useAction";
import { useAppDispatch } from "@rollaway/mobile/hooks/useStore";
import { signIn } from "@rollaway/mobile/store/account";
import type { ReactElement } from "react";
import { DEMO_LOGINS } from "../logins";

export function DemoLogins(): ReactElement {
  const dispatch = useAppDispatch();
  const { run } = useAction();
  return (
    <Section title="Demo academy: sign in as">
      {Object.values(DEMO_LOGINS).map(({ name, about, token }) => (
        <Row
          key={token}
          leading={<Avatar name={name} />}
          title={name}
          detail={about}
          onPress={() => run(() => dispatch(signIn({ accessToken: token, refreshToken: token })))}
        />
      ))}
    </Section>
  );
}
