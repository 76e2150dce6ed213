const list = (words: string): string[] => words.trim().split(/\s+/);

/** Much-imitated brands. A brand's first domain is the one that a warning names. */
export const BRAND_DOMAINS = list(`
  adobe.com airbnb.com alibaba.com aliexpress.com alipay.com amazon.com americanexpress.com
  apple.com bankofamerica.com barclays.com binance.com bitwarden.com booking.com capitalone.com
  chase.com citibank.com cloudflare.com coinbase.com commbank.com.au dhl.com discord.com
  docusign.com docusign.net dpd.com dropbox.com ebay.com evri.com facebook.com facebook.net
  fedex.com github.com gmail.com google.com hotmail.com hsbc.com icloud.com instagram.com irs.gov
  kraken.com lastpass.com ledger.com linkedin.com lloydsbank.com mastercard.com metamask.io
  microsoft.com microsoftonline.com natwest.com netflix.com office.com office365.com okta.com
  onedrive.com openai.com outlook.com paybyphone.com paypal.com revolut.com roblox.com
  royalmail.com santander.com sharepoint.com snapchat.com sparkasse.de spotify.com
  steamcommunity.com steampowered.com stripe.com telegram.org tiktok.com trezor.io twitter.com
  ups.com usps.com venmo.com visa.com walmart.com wellsfargo.com wetransfer.com whatsapp.com
  whatsapp.net wise.com yahoo.com youtube.com zoom.us
`);

/** Brand names that are ordinary words, places or initials too. */
export const ORDINARY_NAMES = new Set(
  list(`
    adobe alibaba apple booking chase discord dpd evri irs kraken ledger office okta outlook
    revolut santander sparkasse stripe telegram trezor twitter ups visa wise
  `),
);

/** Services through which anyone can hide any address. */
export const SHORTENERS = new Set(
  list(`
    adf.ly bit.do bit.ly bitly.com bl.ink buff.ly clck.ru cutt.ly dub.sh goo.gl goo.su is.gd j.mp
    l.ead.me lnkd.in me-qr.com ouo.io ow.ly q-r.to qr.codes qrco.de qrfy.io qrs.ly rb.gy
    rebrand.ly s.id scnv.io short.gy shorte.st shorturl.at surl.li t.co t.ly tiny.cc tiny.one
    tinyurl.com u.to urlz.fr v.gd vk.cc
  `),
);

/** Countries' endings that are sold to anyone and favoured for fakes, or that pass for ".com". */
export const OPEN_ENDINGS = new Set(list('cc cf cm co ga gq ml om pw su tk'));
