import { useState } from 'react';

interface ScannedPages {
  pageUris: string[];
  /** The page that the next photo replaces. When it is null, the next photo is appended. */
  retakeIndex: number | null;
}

interface ScannedPagesState extends ScannedPages {
  addPhoto: (uri: string) => void;
  setPageUris: (pageUris: string[]) => void;
  setRetakeIndex: (retakeIndex: number | null) => void;
}

export function useScannedPages(): ScannedPagesState {
  const [pages, setPages] = useState<ScannedPages>({ pageUris: [], retakeIndex: null });
  return {
    ...pages,
    addPhoto: (uri) =>
      setPages((current) => {
        const pageUris = [...current.pageUris];
        pageUris[current.retakeIndex ?? pageUris.length] = uri;
        return { pageUris, retakeIndex: null };
      }),
    setPageUris: (pageUris) => setPages({ pageUris, retakeIndex: null }),
    setRetakeIndex: (retakeIndex) => setPages({ ...pages, retakeIndex }),
  };
}
