import { formatRecordName } from '../names';

/** Returns the subject of a summary about the mail that `name` sends. */
export function describeMail(name: string, zoneName: string): string {
  return name === zoneName
    ? 'Your mail'
    : `Mail from “${formatRecordName(name, zoneName)}”`;
}
