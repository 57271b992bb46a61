import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";

import { type Category, createCategory, getCategoryColor } from "@/domain/category";
import { createEntry, type Entry } from "@/domain/entries/entry";
import type { Item } from "@/domain/item";
import { createSubscription, type Subscription } from "@/domain/subscriptions/subscription";

const USERNAME = "alex@example.com";

/** A small vault with every template, audit finding and subscription state. Dates are relative to today. */
export function createSampleItems(createUuid: () => string): Item[] {
  const now = Date.now();
  const items: Item[] = [];
  const formatDate = (date: Date): string => lightFormat(date, "yyyy-MM-dd");

  function addItem(item: Item): string {
    items.push(item);
    return item.id;
  }

  function addCategory(name: string, itemKind: Category["itemKind"]): string {
    return addItem(
      createCategory(createUuid(), now, { name, itemKind, color: getCategoryColor(items.length) }),
    );
  }

  function addEntry(values: Partial<Entry>): string {
    return addItem(createEntry(createUuid(), now, values));
  }

  function addLogin(title: string, host: string, password: string, values?: Partial<Entry>): string {
    return addEntry({ title, username: USERNAME, password, urls: [`https://${host}`], ...values });
  }

  function addSubscription(
    name: string,
    amount: string,
    daysUntilRenewal: number,
    values: Partial<Subscription>,
  ): void {
    const renewal = addDays(now, daysUntilRenewal);
    const dates = { startDate: formatDate(addMonths(renewal, -24)), nextRenewal: formatDate(renewal) };
    addItem(
      createSubscription(createUuid(), now, {
        name,
        amount,
        currency: "USD",
        cycle: "monthly",
        ...dates,
        ...values,
      }),
    );
  }

  const videoId = addCategory("Video", "subscription");
  const musicId = addCategory("Music", "subscription");
  const softwareId = addCategory("Software", "subscription");
  const workId = addCategory("Work", "entry");
  const financeId = addCategory("Finance", "entry");

  addLogin("GitHub", "github.com", "wF3#hZc8-jD5nYs2Gq6u", {
    favorite: true,
    categoryId: workId,
    totpSecret: "JBSWY3DPEHPK3PXP",
    customFields: [{ name: "Recovery code", value: "4f1c-99ab-2207", isHidden: true }],
  });
  const netflixId = addLogin("Netflix", "www.netflix.com", "Harbor-lantern-2291");
  const spotifyId = addLogin("Spotify", "accounts.spotify.com", "Harbor-lantern-2291");
  const dropboxId = addLogin("Dropbox", "www.dropbox.com", "y8!Fz3@hWq5^cD1m", {
    categoryId: workId,
    passwordChangedAt: addDays(now, -500).getTime(),
  });
  addLogin("Audible", "www.audible.com", "n4$Rb7&uJx2*eK9s");
  addLogin("Café Forum", "forum.example.org", "password", { username: "alexm" });
  addLogin("Northwind Bank", "bank.example.com", "G6%tM1#aZp8!vL3q", {
    categoryId: financeId,
    favorite: true,
  });
  addLogin("Old webmail", "mail.example.net", "Qw7!zzPo41#k", { deletedAt: addDays(now, -4).getTime() });
  addEntry({
    type: "wifi",
    title: "Home Wi-Fi",
    password: "maple-orbit-cactus-47",
    fields: { ssid: "Morgan-5G", securityType: "WPA3" },
  });
  addEntry({ type: "note", title: "Bike lock", notes: "Combination 7302. The spare key is in the desk." });
  addEntry({
    type: "identity",
    title: "Passport",
    fields: { fullName: "Alex Morgan", email: USERNAME, birthDate: "1991-04-12", documentNumber: "X1234567" },
  });
  const paymentCardId = addEntry({
    type: "card",
    title: "Everyday Visa",
    categoryId: financeId,
    fields: {
      cardholderName: "Alex Morgan",
      cardNumber: "4111111111111111",
      expiry: lightFormat(addMonths(now, 2), "MM/yyyy"),
      securityCode: "737",
    },
  });

  addSubscription("Netflix", "17.99", 2, { categoryId: videoId, linkedEntryId: netflixId, paymentCardId });
  addSubscription("Spotify", "11.99", 16, { categoryId: musicId, linkedEntryId: spotifyId });
  addSubscription("Dropbox Plus", "119.88", 140, {
    categoryId: softwareId,
    linkedEntryId: dropboxId,
    paymentCardId,
    currency: "EUR",
    cycle: "yearly",
  });
  return items;
}
