/** React Native's FormData takes a file by its URI. The DOM types that tests load lack this overload. */
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}
