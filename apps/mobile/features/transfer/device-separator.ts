/** Where numbers have a decimal comma, Excel expects semicolons between a CSV file's cells. */
export function deviceSeparator(): "comma" | "semicolon" {
  return (1.5).toLocaleString().includes(",") ? "semicolon" : "comma";
}
