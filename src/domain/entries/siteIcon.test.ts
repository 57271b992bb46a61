import { findIconHost } from "./siteIcon";

test.each([
  "http://192.0.2.10",
  "nas.local",
  "localhost:3000",
  "android://QUJDRA==@com.example.shop/",
  "not a URL",
])("%s has no icon host", (url) => {
  expect(findIconHost([url])).toBeNull();
});

test("the icon host is that of the first public URL, without credentials, port or path", () => {
  expect(findIconHost(["nas.local", "http://alex:pw@Shop.example.com:8080/login", "example.org"])).toBe(
    "shop.example.com",
  );
});
