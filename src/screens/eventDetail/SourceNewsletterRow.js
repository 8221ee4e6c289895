export default function SourceNewsletterRow() {
  return null;
}
