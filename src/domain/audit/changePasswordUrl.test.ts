import { buildEntry } from "@tests/support/builders";

import { findEntrySite, getChangePasswordUrl } from "./changePasswordUrl";

test.each([
  [
    ["https://alex:secret@shop.example.com:8443/login?token=1"],
    "https://shop.example.com:8443/.well-known/change-password",
  ],
  [["http://example.com:8080"], "https://example.com/.well-known/change-password"],
  [
    ["android://QUJDRA==@com.example.shop/", "example.com"],
    "https://example.com/.well-known/change-password",
  ],
  [["http://192.0.2.10"], null],
  [["javascript:alert(1)"], null],
])("the change-password URL for %j is %s", (urls, expectedUrl) => {
  const site = findEntrySite(buildEntry({ urls }));

  expect(site && getChangePasswordUrl(site)).toBe(expectedUrl);
});
