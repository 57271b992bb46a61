export interface SiteIcons {}
