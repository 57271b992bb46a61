import type { SiteIcons } from "@/services/siteIcons";

export interface FakeSiteIcons extends SiteIcons {
  requestedHosts: string[];
}

/** Plain shapes for some hosts of the sample vault. Every other host has no icon. */
const DRAWINGS = new Map([
  ["github.com", { color: "#30363D", path: "M16 7l9 9-9 9-9-9z" }],
  ["www.netflix.com", { color: "#C2362F", path: "M12 9l12 7-12 7z" }],
  ["accounts.spotify.com", { color: "#2B8A57", path: "M8 14h4v9H8zm6-5h4v14h-4zm6 8h4v6h-4z" }],
  ["www.dropbox.com", { color: "#1E72DC", path: "M8 10h7l2 3h7v10H8z" }],
]);

export function createFakeSiteIcons(): FakeSiteIcons {
  const requestedHosts: string[] = [];
  return {
    requestedHosts,
    async fetchIcon(host) {
      requestedHosts.push(host);
      const drawing = DRAWINGS.get(host);
      if (!drawing) return null;
      const shapes = `<rect width="32" height="32" rx="7" fill="${drawing.color}"/><path d="${drawing.path}" fill="#fff"/>`;
      return `data:image/svg+xml;base64,${btoa(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${shapes}</svg>`)}`;
    },
  };
}
