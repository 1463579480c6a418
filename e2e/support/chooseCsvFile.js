/** Picks a file with these `lines` on the first step of an import. */
export function chooseCsvFile(
  phone,
  lines,
  { name = 'trailer-spares.csv', encoding = 'utf8' } = {},
) {
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  const button = phone.page.getByRole('button', { name: 'Choose CSV file' });
  return phone.pickFiles(button, [{ name, mimeType: 'text/csv', buffer }]);
}
