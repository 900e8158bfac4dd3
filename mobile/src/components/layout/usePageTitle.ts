/** Only a browser has a page to name. */
export const usePageTitle: (title: string) => void = () => undefined;
