import { useQuery } from "@tanstack/react-query";
import { field, type Me } from "@yacht-charter/protocol";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import {
  Button,
  EmptyState,
  QueryState,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import {
  homePath,
  refreshMe,
  signOut,
  switchCompany,
  useSession,
} from "@/lib/session";
import { invitationText as text } from "@/lib/strings/settings";
import { CompanyRows } from "./company-rows";

const goHome = (): void => router.dismissTo(homePath());

/** Where the link in an invitation lands. The link grants nothing: the verified address does. */
export function InvitationScreen(): ReactElement {
  const email = field.email.catch("").parse(useLocalSearchParams().email);
  const { me } = useSession();
  if (me && (!email || email === me.email)) return <Accepting me={me} />;

  async function signInAsInvited(): Promise<void> {
    if (me) await signOut();
    router.replace({ pathname: "/sign-in", params: { email } });
  }

  return (
    <Screen
      title={text.title}
      back={false}
      footer={
        <Button
          grow
          label={me ? text.switchAccount : text.continue}
          onPress={signInAsInvited}
        />
      }
    >
      {me ? (
        <EmptyState
          icon="mail-unread-outline"
          title={text.otherAddress}
          message={text.otherAddressHint(email, me.email)}
          action={{ label: text.stay, variant: "secondary", onPress: goHome }}
        />
      ) : (
        <EmptyState
          icon="mail-open-outline"
          title={text.invited}
          message={text.signInHint(email)}
        />
      )}
    </Screen>
  );
}

/** Asking the server who the user is accepts their pending invitations. */
function Accepting({ me }: { me: Me }): ReactElement {
  const accepted = useQuery({
    queryKey: ["invitation", me.id],
    queryFn: () => refreshMe().then(() => true),
    gcTime: 0,
  });
  return (
    <Screen title={text.title} subtitle={me.email} back={goHome}>
      <QueryState query={accepted}>
        {() =>
          me.companies.length === 0 ? (
            <EmptyState
              icon="mail-outline"
              title={text.none}
              message={text.missing(me.email)}
              action={{ label: text.continue, onPress: goHome }}
            />
          ) : (
            <Section title={text.choose}>
              <CompanyRows
                companies={me.companies}
                onChoose={({ id }) => {
                  switchCompany(id);
                  goHome();
                }}
              />
              <Text variant="caption">{text.missing(me.email)}</Text>
            </Section>
          )
        }
      </QueryState>
    </Screen>
  );
}
