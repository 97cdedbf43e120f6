import { createStore, type StoreApi } from 'zustand';

type BannerSource = 'save' | 'backup';

export interface Banner {
  readonly source: BannerSource;
  readonly title: string;
  readonly message: string;
  readonly onRetry: () => void;
}

export interface BannerState {
  /** At most one for each source. */
  readonly banners: readonly Banner[];
  showBanner: (banner: Banner) => void;
  hideBanner: (source: BannerSource) => void;
}

export function createBannerStore(): StoreApi<BannerState> {
  return createStore((set, get) => {
    function listOtherBanners(source: BannerSource): Banner[] {
      return get().banners.filter((banner) => banner.source !== source);
    }

    return {
      banners: [],
      showBanner: (banner) => set({ banners: [...listOtherBanners(banner.source), banner] }),
      hideBanner: (source) => {
        const banners = listOtherBanners(source);
        if (banners.length < get().banners.length) set({ banners });
      },
    };
  });
}
