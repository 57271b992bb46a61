import { CHROME_HEADER, importLines, parseLines } from "@tests/support/importFiles";

const SECRET = "GEZDGNBVGY3TQOJQ";
const FIREFOX_HEADER =
  "url,username,password,httpRealm,formActionOrigin,guid,timeCreated,timeLastUsed,timePasswordChanged";
const BITWARDEN_HEADER =
  "folder,favorite,type,name,notes,fields,reprompt,login_uri,login_username,login_password,login_totp";
const LASTPASS_HEADER = "url,username,password,totp,extra,name,grouping,fav";
const KEEPASSXC_HEADER = "Group,Title,Username,Password,URL,Notes,TOTP,Icon,Last Modified,Created";
const PROTON_HEADER = "type,name,url,email,username,password,note,totp,createTime,modifyTime,vault";
const ROBOFORM_HEADER = "Name,Url,MatchUrl,Login,Pwd,Note,Folder,RfFieldsV2";

function quoteJson(value) {
  return `"${JSON.stringify(value).replaceAll('"', '""')}"`;
}

test.each([
  [
    "Chrome: an app login without a name is titled by its package",
    [CHROME_HEADER, ",android://QUJD@com.example.shop/,mia,pw"],
    { title: "com.example.shop", urls: ["android://QUJD@com.example.shop/"] },
  ],
  [
    "Firefox: the host is the title, and times are milliseconds",
    [FIREFOX_HEADER, "https://www.alder.example,mia,pw,,,{1},1600000000000,1700000000000,1650000000000"],
    { title: "alder.example", createdAt: 1600000000000, passwordChangedAt: 1650000000000, customFields: [] },
  ],
  [
    "Safari: a TOTP URI keeps its parameters",
    ["Title,Url,Username,Password,OTPAuth", `Alder,,mia,pw,otpauth://totp/?secret=${SECRET}&digits=8`],
    { totpSecret: SECRET, totpDigits: 8 },
  ],
  [
    "Bitwarden: three URLs in one cell are three URLs",
    [BITWARDEN_HEADER, ',,login,Alder,,,0,"https://a.example,b.example,https://c.example",mia,pw,'],
    { urls: ["https://a.example", "b.example", "https://c.example"] },
  ],
  [
    "Bitwarden: a master password re-prompt gives a warning",
    [BITWARDEN_HEADER, ",,login,Alder,,,1,,mia,pw,"],
    { warnings: ["reprompt"], customFields: [] },
  ],
  [
    "Bitwarden: folder, favorite and field lines carry over",
    [BITWARDEN_HEADER, 'Work/Mail,1,login,Alder,,"Branch: North: 2\nPIN: 4821",0,,mia,pw,'],
    {
      categoryName: "Work/Mail",
      favorite: true,
      customFields: [
        { name: "Branch", value: "North: 2", isHidden: false },
        { name: "PIN", value: "4821", isHidden: true },
      ],
    },
  ],
  [
    "1Password 8: the first tag is the category, and all tags are kept",
    ["Title,Username,Password,Favorite,Archived,Tags", "Alder,mia,pw,false,false,Home;Bills"],
    { categoryName: "Home", customFields: [{ name: "Tags", value: "Home;Bills" }] },
  ],
  [
    "1Password 6: the main columns win over similar ones before them",
    [",email,master-password,Password,Title,Username", ",mia@example.com,other,pw,Alder,mia"],
    {
      username: "mia",
      password: "pw",
      customFields: [{ name: "email" }, { name: "master-password", isHidden: true }],
    },
  ],
  [
    "LastPass: a password that may be encoded is kept, with a warning",
    [LASTPASS_HEADER, String.raw`http://,mia,x&amp;y,,,Alder,Work\Mail,0`],
    { password: "x&amp;y", urls: [], categoryName: "Work/Mail", warnings: ["encodedPassword"] },
  ],
  [
    "LastPass: http://sn marks a secure note",
    [LASTPASS_HEADER, "http://sn,,,,Gate 4821,Garage,,0"],
    { type: "note", urls: [], notes: "Gate 4821" },
  ],
  [
    "LastPass: a typed note becomes a card",
    [
      LASTPASS_HEADER,
      'http://sn,,,,"NoteType:Credit Card\nNumber:4000000000000002\nStart Date:,\nExpiration Date:March,2029\nNotes:one\ntwo: 2",Travel,,0',
    ],
    {
      type: "card",
      fields: { cardNumber: "4000000000000002", expiry: "03/2029" },
      notes: "one\ntwo: 2",
      customFields: [],
    },
  ],
  [
    "LastPass: a typed note becomes a Wi-Fi network",
    [LASTPASS_HEADER, 'http://sn,,,,"NoteType:Wi-Fi Password\nSSID:Attic\nPassword:a:b\nNotes:",Home,,0'],
    { type: "wifi", fields: { ssid: "Attic" }, password: "a:b" },
  ],
  [
    "KeePass: a backslash escapes only a quote or a backslash",
    [
      '"Account","Login Name","Password","Web Site","Comments"',
      String.raw`"Alder","corp\mia","p\"q\\","",""`,
    ],
    { username: "corp\\mia", password: 'p"q\\' },
  ],
  [
    "KeePass: the optional group and time columns are read",
    [
      '"Password Groups","Account","Login Name","Password","Web Site","Comments","Last Access","Last Modification"',
      '"Work","Alder","mia","pw","","","2026-06-01T00:00:00Z","2026-05-01T00:00:00Z"',
    ],
    { categoryName: "Work", passwordChangedAt: 1777593600000, customFields: [] },
  ],
  [
    "KeePassXC: the root group is not part of the category",
    [KEEPASSXC_HEADER, "Passwords/Work,Alder,mia,pw,,,,0,2026-05-01T00:00:00Z,2025-05-01T00:00:00Z"],
    { categoryName: "Work", passwordChangedAt: 1777593600000, customFields: [] },
  ],
  [
    "Dashlane: a URL can contain a comma",
    ["username,title,password,url,otpSecret", `mia,Alder,pw,"https://a.example/?q=1,2",${SECRET}`],
    { urls: ["https://a.example/?q=1,2"], totpSecret: SECRET },
  ],
  [
    "Dashlane: a card's holder is in account_name",
    [
      "type,account_name,cc_number,code,expiration_month,expiration_year",
      "payment_card,Mia Berg,4000000000000002,123,3,2029",
    ],
    {
      type: "card",
      title: "Mia Berg",
      fields: { cardholderName: "Mia Berg", securityCode: "123", expiry: "03/2029" },
    },
  ],
  [
    "Dashlane: a bank account is a note with custom fields",
    ["type,account_name,cc_number,account_number,name", "bank,,,0042,Savings"],
    {
      type: "note",
      customFields: [{ value: "bank" }, { name: "account_number", value: "0042", isHidden: true }],
    },
  ],
  [
    "Dashlane: an ID of type card is an identity",
    ["type,number,name,place_of_issue", "card,X123,Mia Berg,"],
    { type: "identity", fields: { fullName: "Mia Berg", documentNumber: "X123" } },
  ],
  [
    "Dashlane: the title of personal info is an honorific",
    ["type,title,first_name,last_name,place_of_birth,item_name", "name,MS,Mia,Berg,,"],
    { type: "identity", title: "Mia Berg" },
  ],
  [
    "NordPass: JSON cells are read, and folder rows are not entries",
    [
      "name,additional_urls,password,cardholdername,zipcode,folder,type,custom_fields",
      "Work,,,,,,folder,",
      `Alder,${quoteJson(["https://b.example"])},pw,,,Work,password,${quoteJson([{ label: "Door", type: "hidden", value: "7" }])}`,
    ],
    { urls: ["https://b.example"], customFields: [{ name: "Door", value: "7", isHidden: true }] },
  ],
  [
    "NordPass: without a type, a row that only names a folder is not an entry",
    ["name,password,cardholdername,zipcode,folder", "Work,,,,", "Alder,pw,,,Work"],
    { title: "Alder", categoryName: "Work" },
  ],
  [
    "Proton Pass: the email stands in for the username, and times are seconds",
    [PROTON_HEADER, "login,Alder,,mia@example.com,,pw,,,1600000000,1650000000,Personal"],
    { username: "mia@example.com", createdAt: 1600000000000 },
  ],
  [
    "Proton Pass: a card is JSON in the note",
    [
      PROTON_HEADER,
      `creditCard,Travel,,,,,${quoteJson({ cardType: 0, number: "4000", expirationDate: "2029-03", note: "spare" })},,,,`,
    ],
    { type: "card", fields: { cardNumber: "4000", expiry: "03/2029" }, notes: "spare", customFields: [] },
  ],
  [
    "Proton Pass: an identity is JSON in the note",
    [
      PROTON_HEADER,
      `identity,Me,,,,,${quoteJson({ fullName: "Mia Berg", city: "Lund", streetAddress: "Elm 1", extraSections: [] })},,,,`,
    ],
    { type: "identity", fields: { fullName: "Mia Berg", address: "Elm 1, Lund" }, customFields: [] },
  ],
  [
    "RoboForm: the added apostrophe is removed",
    [ROBOFORM_HEADER, "Alder,,,'@mia,''pw,,/Work"],
    { username: "@mia", password: "'pw", categoryName: "Work" },
  ],
  [
    "RoboForm: form fields extend beyond the header",
    [ROBOFORM_HEADER, `Alder,,,mia,pw,,,"User ID$,,,txt,mia","TOTP KEY$,,,txt,${SECRET}","Branch,,,txt,N,2"`],
    { totpSecret: SECRET, customFields: [{ name: "Branch", value: "N,2" }] },
  ],
  [
    "RoboForm: a form password that differs from the Pwd column is kept",
    [ROBOFORM_HEADER, 'Alder,,,mia,pw,,,"Password$,,,pwd,other"'],
    { password: "pw", customFields: [{ name: "Password", value: "other", isHidden: true }] },
  ],
  [
    "LastPass: a line of a typed note is kept when its label resembles bookkeeping",
    [LASTPASS_HEADER, 'http://sn,,,,"NoteType:Custom_1\nScope:read\nNotes:",API,,0'],
    { customFields: [{ name: "NoteType" }, { name: "Scope", value: "read" }] },
  ],
  [
    "Keeper: a pair is kept when its label resembles bookkeeping",
    [`,Alder,mia,pw,https://a.example,,,ID,${"0a".repeat(16)},Trash,Tuesday`],
    {
      customFields: [
        { name: "ID", value: "0a".repeat(16) },
        { name: "Trash", value: "Tuesday" },
      ],
    },
  ],
  [
    "Keeper: fixed cells precede the pairs",
    [`Work,Alder,mia,pw,https://a.example,,,TFC:Keeper,otpauth://totp/a?secret=${SECRET},Branch,North`],
    {
      title: "Alder",
      password: "pw",
      totpSecret: SECRET,
      customFields: [{ name: "Branch", value: "North" }],
    },
  ],
  [
    "Enpass: the cell that remains after the pairs is the note",
    ['"Title","Field","Value","Field","Value",.........,"Note"', "Alder,Username,mia,Password,pw,spare,,,"],
    { username: "mia", password: "pw", notes: "spare" },
  ],
  [
    "Enpass: a file without a header marks sensitive labels",
    [`Alder,E-mail,mia@example.com,*Password,pw,Website,a.example,One-time code,${SECRET},*Door,7`],
    {
      username: "mia@example.com",
      password: "pw",
      totpSecret: SECRET,
      customFields: [{ name: "Door", isHidden: true }],
    },
  ],
  [
    "Zoho Vault: a credential line is split at its first colon",
    [
      "Password Name,Password URL,SecretData,login_totp,Folder Name",
      `Alder,,"SecretType:Web Account\nUser Name:mia\nPassword:a:b\n",otpauth://totp?secret=${SECRET},Work,`,
    ],
    { username: "mia", password: "a:b", totpSecret: SECRET, categoryName: "Work" },
  ],
  [
    "Buttercup: group rows name the categories",
    [
      "!type,!group_id,!group_name,!group_parent,title,username,password",
      "group,g1,Work,0,,,",
      "entry,g1,,,Alder,mia,pw",
    ],
    { title: "Alder", categoryName: "Work", customFields: [] },
  ],
  [
    "Myki: a lowercase TOTP secret is accepted",
    ["username,password,nickname,twofaSecret", `mia,pw,Alder,${SECRET.toLowerCase()}`],
    { title: "Alder", totpSecret: SECRET },
  ],
  [
    "Encryptr: the type is Entry Type, not Type",
    ["Entry Type,Label,Password,Type,Card Number", "Credit Card,Travel,,Visa,4000"],
    { type: "card", customFields: [{ name: "Type", value: "Visa" }] },
  ],
  [
    "Blur: the domain undefined is no URL",
    ["domain,label,username,password", "undefined,Alder,mia,pw"],
    { urls: [] },
  ],
  [
    "an unknown exporter: an address can be a URL",
    ["Title,Address,Username,Password", "Alder,https://a.example,mia,pw"],
    { urls: ["https://a.example"], customFields: [] },
  ],
  [
    "an unknown exporter: a JSON array is read like a table",
    [JSON.stringify([{ label: "Alder", username: "mia", password: "007", tags: ["Work"], url: null }])],
    { title: "Alder", username: "mia", password: "007", categoryName: "Work", customFields: [] },
  ],
  [
    "an unknown exporter: aliases are read, and other columns are kept",
    ["Titel;Benutzername;Kennwort;Kundennummer;ID", "Alder;mia;pw;K-17;88213"],
    {
      title: "Alder",
      username: "mia",
      password: "pw",
      customFields: [
        { name: "Kundennummer", value: "K-17" },
        { name: "ID", value: "88213" },
      ],
    },
  ],
])("%s", async (_, lines, expectedValues) => {
  expect(await importLines(lines)).toMatchObject([expectedValues]);
});

test.each([
  ["Firefox: the sync keys are left out", [FIREFOX_HEADER, "chrome://FirefoxAccounts,id,{}"], "notAnEntry"],
  ["KeePassXC: a recycled entry is left out", [KEEPASSXC_HEADER, "Root/Recycle Bin,Old,mia,pw"], "deleted"],
])("%s", async (_, lines, reason) => {
  expect(await parseLines(lines)).toMatchObject({ rows: [], skippedRows: [{ rowNumber: 2, reason }] });
});

test.each([
  "Bezeichnung;Internetseite;Nutzername;Passwort;Bemerkungen",
  "Título;Sitio;Correo electrónico;Clave;Comentarios",
  "Titre;Site web;Nom d’utilisateur;Mot de passe;Commentaire",
  "Tytuł;Strona;Użytkownik;Hasło;Uwagi",
  "BAŞLIK;WEB SİTESİ;KULLANICI ADI;ŞİFRE;NOTLAR",
  "Название;Сайт;Логин;Пароль;Заметки",
  "サイト名;ＵＲＬ;ログインＩＤ;パスワード;備考",
  "제목;사이트;아이디;비밀번호;메모",
  "名稱;網址;帳號;密碼;備註",
])("the header %s is recognized", async (header) => {
  expect(await importLines([header, "Alder;https://a.example;mia;pw;spare"])).toMatchObject([
    { title: "Alder", urls: ["https://a.example"], username: "mia", password: "pw", notes: "spare" },
  ]);
});

describe("Enpass JSON", () => {
  function importItem(item) {
    const commonValues = { title: "Alder", subtitle: "mia", template_type: "x", icon: { fav: "a.example" } };
    return importLines([
      JSON.stringify({ folders: [{ uuid: "f1", title: "Work" }], items: [{ ...commonValues, ...item }] }),
    ]);
  }

  test("a login keeps its folder and its current password", async () => {
    const fields = [
      { label: "Password", type: "password", value: "removed", deleted: 1 },
      { label: "Password", type: "password", value: "pw", deleted: 0 },
    ];

    expect(await importItem({ category: "login", folders: ["f1"], fields })).toMatchObject([
      { password: "pw", categoryName: "Work", customFields: [] },
    ]);
  });

  test("a card fills the card template", async () => {
    const fields = [
      { label: "Nummer", type: "ccNumber", value: "4000" },
      { label: "Ablauf", type: "ccExpiry", value: "03/29" },
    ];

    expect(await importItem({ category: "creditcard", fields })).toMatchObject([
      { type: "card", fields: { cardNumber: "4000", expiry: "03/2029" }, categoryName: "" },
    ]);
  });

  test("a large attachment gives a warning instead of costing the entry", async () => {
    const attachments = [{ name: "scan.pdf", data: "A".repeat(200_000) }];

    expect(await importItem({ category: "note", attachments })).toMatchObject([
      { title: "Alder", warnings: ["attachment"] },
    ]);
  });
});

describe("Bitwarden JSON", () => {
  function importItem(item) {
    return importLines([
      JSON.stringify({
        folders: [{ id: "f1", name: "Work" }],
        items: [{ id: "i1", name: "Alder", notes: null, ...item }],
      }),
    ]);
  }

  test("a login keeps its folder, URLs and password date", async () => {
    const login = {
      uris: [{ match: 0, uri: "https://a.example" }],
      password: "pw",
      passwordRevisionDate: "2026-05-01T00:00:00.000Z",
    };

    expect(await importItem({ type: 1, folderId: "f1", login })).toMatchObject([
      {
        categoryName: "Work",
        urls: ["https://a.example"],
        passwordChangedAt: 1777593600000,
        customFields: [],
      },
    ]);
  });

  test("a hidden field without a name stays hidden", async () => {
    expect(await importItem({ type: 2, fields: [{ value: "7", type: 1 }] })).toMatchObject([
      { type: "note", customFields: [{ name: "", value: "7", isHidden: true }] },
    ]);
  });

  test("an identity's honorific does not replace its title", async () => {
    expect(
      await importItem({ type: 4, identity: { title: "Dr", firstName: "Mia", lastName: "Berg" } }),
    ).toMatchObject([{ title: "Alder", fields: { fullName: "Mia Berg" } }]);
  });

  test("a passkey gives a warning", async () => {
    expect(await importItem({ type: 1, login: { fido2Credentials: [{ keyValue: "k" }] } })).toMatchObject([
      { warnings: ["passkey"], customFields: [] },
    ]);
  });
});
