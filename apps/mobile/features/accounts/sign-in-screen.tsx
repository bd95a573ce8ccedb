import { routes, type RouteReply, type Tokens } from "@yacht-charter/protocol";
import { useLocalSearchParams } from "expo-router";
import { useRef, useState, type ReactElement } from "react";
import {
  Button,
  Column,
  SaveButton,
  Screen,
  Text,
  TextField,
  toast,
} from "@/components/ui";
import { callApi, messageOf } from "@/lib/api";
import { useSubmit, useZodForm } from "@/lib/forms";
import { enterApp, signIn } from "@/lib/session";
import { signInText as text } from "@/lib/strings/sign-in";
import { Masthead } from "./masthead";

const codeSchema = routes.verifyCode.body.shape.code;

type SentCode = RouteReply<"requestCode"> & { email: string };

async function sendCode(email: string): Promise<SentCode> {
  return { email, ...(await callApi("requestCode", { body: { email } })) };
}

export function SignInScreen(): ReactElement {
  const { email = "" } = useLocalSearchParams<{ email?: string }>();
  const [sent, setSent] = useState<SentCode | null>(null);
  const form = useZodForm(routes.requestCode.body, { email });
  const { submit, busy, error } = useSubmit(form, async (body) =>
    setSent(await sendCode(body.email)),
  );

  if (sent) return <CodeStep sent={sent} onBack={() => setSent(null)} />;
  return (
    <Screen
      title={text.title}
      back={false}
      error={form.formState.errors.email ? null : error}
      footer={<SaveButton label={text.sendCode} busy={busy} onPress={submit} />}
    >
      <Masthead />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={text.email}
        hint={text.emailHint}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}

function CodeStep({
  sent,
  onBack,
}: {
  sent: SentCode;
  onBack: () => void;
}): ReactElement {
  const form = useZodForm(routes.verifyCode.body, {
    email: sent.email,
    code: "",
  });
  // A code works once. If the signal drops after it was accepted, the next try goes on from there.
  const tokens = useRef<Tokens | null>(null);
  const { submit, busy, error } = useSubmit(form, async (body) => {
    tokens.current ??= await callApi("verifyCode", { body });
    await signIn(tokens.current);
    enterApp();
  });

  function resend(): void {
    form.resetField("code");
    sendCode(sent.email).then(
      () => toast(text.resent),
      (failure: unknown) => toast(messageOf(failure), { failed: true }),
    );
  }

  return (
    <Screen
      title={text.codeTitle}
      back={onBack}
      error={form.formState.errors.code ? null : error}
      footer={<SaveButton label={text.signIn} busy={busy} onPress={submit} />}
    >
      <Column gap="lg">
        <Text>{text.sentTo[sent.delivery](sent.email)}</Text>
        <TextField
          control={form.control}
          name="code"
          label={text.code}
          hint={text.codeHint}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onChangeText={(code) => {
            if (codeSchema.safeParse(code).success) submit();
          }}
          onSubmitEditing={submit}
        />
        <Button variant="link" label={text.resend} onPress={resend} />
      </Column>
    </Screen>
  );
}
