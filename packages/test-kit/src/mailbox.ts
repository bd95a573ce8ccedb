import { simpleParser, type ParsedMail } from "mailparser";
import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";

const PATIENCE_MS = 15_000;

export interface Mailbox {
  /** For `SMTP_URL`. */
  url: string;
  /** With "drop", it takes the mail and hangs up without confirming. */
  behaviour: "accept" | "refuse" | "hang" | "drop";
  /** Takes the oldest unread mail to this address whose subject matches, and waits for one if need be. */
  take(to: string, subject?: RegExp): Promise<ParsedMail>;
  unread(to: string): ParsedMail[];
  stop(): Promise<void>;
}

/** A real SMTP server on loopback. */
export async function startMailbox(): Promise<Mailbox> {
  const received: { to: string; mail: ParsedMail }[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    greetingDelay: 0,
    onMailFrom(_address, _session, proceed) {
      if (mailbox.behaviour !== "hang")
        proceed(mailbox.behaviour === "refuse" ? new Error("Refused") : null);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        received.push(
          ...envelope.rcptTo.map(({ address }) => ({
            to: address.toLowerCase(),
            mail,
          })),
        );
        arrivals.emit("mail");
        if (mailbox.behaviour !== "drop") return done();
        for (const connection of server.connections) connection.close();
      }, done);
    },
  });
  // A server that is killed mid-mail resets its connection.
  server.on("error", () => undefined);
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));

  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    behaviour: "accept",
    async take(to, subject = /./) {
      const signal = AbortSignal.timeout(PATIENCE_MS);
      for (;;) {
        const entry = received.find(
          (each) =>
            each.to === to.trim().toLowerCase() &&
            subject.test(each.mail.subject ?? ""),
        );
        if (entry) {
          received.splice(received.indexOf(entry), 1);
          return entry.mail;
        }
        await once(arrivals, "mail", { signal });
      }
    },
    unread: (to) =>
      received
        .filter((each) => each.to === to.toLowerCase())
        .map(({ mail }) => mail),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return mailbox;
}
