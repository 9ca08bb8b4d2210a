import { DevSettings } from 'react-native';

/** React Native's dev menu is flat, so each item starts with its group's title. */
export function addDevMenuItems(commandGroups) {
  for (const { title, commands } of commandGroups) {
    for (const { label, run } of commands) {
      DevSettings.addMenuItem(`${title}: ${label}`, run);
    }
  }
}
