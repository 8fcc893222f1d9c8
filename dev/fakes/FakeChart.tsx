export function FakeChart() {
  return null;
}
