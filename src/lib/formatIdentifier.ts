/** Labels a value that the app has no name for: "api_shield" and "apiShield" -> "Api shield". */
export function formatIdentifier(identifier: string): string {
  const words = identifier
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}
