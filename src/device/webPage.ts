/** An outside site, shown inside the app. It loads only HTTPS addresses. */
export interface WebPageProps {
  url: string;
  /** Called with the address of each page that has finished loading. */
  onLoad: (url: string) => void;
  onError: () => void;
}
