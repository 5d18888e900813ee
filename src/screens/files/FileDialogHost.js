export default function FileDialogHost() {
  return null;
}
