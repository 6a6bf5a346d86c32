import { useEffect, useState } from 'react';
import { useLocation, useNavigationType, useSearchParams } from 'react-router';
import { SEARCH_TEXT_PARAMETER, URL_UPDATE_DELAY_MS } from '../navigation/urls';

/** The text of a search box. It changes at once, and the URL follows when typing pauses. */
export function useUrlSearchText(): [string, (text: string) => void] {
  const [parameters, setParameters] = useSearchParams();
  const urlText = parameters.get(SEARCH_TEXT_PARAMETER) ?? '';
  const [text, setText] = useState(urlText);

  const { key: locationKey } = useLocation();
  const navigationType = useNavigationType();
  const [previousLocationKey, setPreviousLocationKey] = useState(locationKey);
  if (locationKey !== previousLocationKey) {
    setPreviousLocationKey(locationKey);
    // A replacement is this hook's own update, which can be older than `text`.
    if (navigationType !== 'REPLACE') setText(urlText);
  }

  useEffect(() => {
    if (text === urlText) return;
    const timeoutId = setTimeout(() => {
      const nextParameters = new URLSearchParams(parameters);
      if (text === '') nextParameters.delete(SEARCH_TEXT_PARAMETER);
      else nextParameters.set(SEARCH_TEXT_PARAMETER, text);
      setParameters(nextParameters, { replace: true });
    }, URL_UPDATE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text, urlText, parameters, setParameters]);

  return [text, setText];
}
