export default function NewsletterList() {
  return null;
}
