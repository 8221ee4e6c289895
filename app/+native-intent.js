export function redirectSystemPath({ path }) {
  return path;
}
