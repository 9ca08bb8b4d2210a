import { Alert } from 'react-native';

// The default address of `npm run dev`. On Android, run `adb reverse tcp:8090 tcp:8090` first.
const DEV_SERVER_URL = 'http://127.0.0.1:8090';
export const DEV_API_URL = `${DEV_SERVER_URL}/api`;

async function showLatestCode() {
  const [message] = await (await fetch(`${DEV_SERVER_URL}/inbox`)).json();
  Alert.alert(message?.code ?? 'The inbox is empty', message?.address);
}

export const INBOX_COMMAND_GROUP = {
  title: 'Inbox',
  commands: [{ label: 'Show the latest code', run: showLatestCode }],
};
