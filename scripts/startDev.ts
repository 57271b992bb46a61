import { concurrently } from "concurrently";

// Expo reads Ctrl-C as a key and exits with code 0, which has to stop the server too.
// The server fails without MySQL, and the app then keeps running.
const { result } = concurrently(["npm:dev:app", "npm:dev:server"], {
  raw: true,
  killOthersOn: ["success"],
  killSignal: "SIGINT",
  successCondition: "command-dev:app",
});

result.catch(() => {
  process.exitCode = 1;
});
