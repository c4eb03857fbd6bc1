export function FormAnalysisSection() {
  return null;
}
