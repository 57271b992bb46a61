"""A stand-in for the European Central Bank's feed. Its rates are made up."""

from collections.abc import Mapping
from datetime import date

UNITS_PER_EURO = {
    "USD": "1.08",
    "GBP": "0.85",
    "JPY": "162",
    "CNY": "7.8",
    "INR": "91",
    "CAD": "1.48",
    "AUD": "1.65",
    "CHF": "0.95",
    "KRW": "1480",
    "BRL": "5.9",
    "MXN": "20",
    "SEK": "11.4",
    "NOK": "11.6",
    "DKK": "7.46",
    "PLN": "4.3",
    "TRY": "38",
    "IDR": "17200",
    "SGD": "1.44",
    "HKD": "8.4",
}


def build_feed(published_on: date, units_per_euro: Mapping[str, str] = UNITS_PER_EURO) -> bytes:
    rate_elements = "".join(
        f"<Cube currency='{currency}' rate='{rate}'/>" for currency, rate in units_per_euro.items()
    )
    return f"""<?xml version="1.0" encoding="UTF-8"?>
<gesmes:Envelope xmlns:gesmes="http://www.gesmes.org/xml/2002-08-01"
                 xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref">
  <gesmes:subject>Reference rates</gesmes:subject>
  <Cube><Cube time='{published_on}'>{rate_elements}</Cube></Cube>
</gesmes:Envelope>""".encode()
