export const helpPages = {
  calendar: {
    title: 'Kalender',
    body: `Tippe auf einen Tag, um ihn zu bearbeiten. Schneller geht es so: Wähle unten eine Schicht oder Vorlage und **halte den Tag gedrückt**.

- Wische zur Seite für den nächsten Monat. Ein Tipp auf den Monatsnamen springt weiter.
- Oben stehen Stunden, Zeitkonto am Monatsende und Auszahlung. Jede Zahl lässt sich antippen.
- Links stehen Kalenderwoche und Wochenstunden.
- Ein Stern markiert Feiertage, ein Dreieck oder ein i einen Hinweis zur Arbeitszeit.`,
  },
  day: {
    title: 'Einen Tag bearbeiten',
    body: `Wähle die Schicht. Hast du länger gearbeitet oder anders Pause gemacht, ändere die Zeiten einfach hier. Sie gelten nur für diesen Tag.

- Uhrzeiten kannst du kurz tippen: **6**, **630** oder **6.30**.
- Eine Nachtschicht gehört ganz zu dem Tag, an dem sie beginnt.
- Für geteilte Dienste gibt es eine zweite Schicht oder eine lange Pause.
- In den Nächten der Zeitumstellung zählt die tatsächlich vergangene Zeit.

Hinweise zu Pausen, Ruhezeit und Mindestlohn halten dich nie vom Speichern ab.`,
  },
  shifts: {
    title: 'Schichten',
    body: `Eine Schicht hat Name, Kürzel, Farben und übliche Zeiten. Liegt das Ende vor dem Beginn, endet sie am nächsten Tag. Bei gleichen Zeiten schaltest du **24-Stunden-Dienst** ein.

Änderst du die Zeiten, wählst du, ab wann eingetragene Tage folgen. Eine Schicht, die noch eingetragen ist, lässt sich nur löschen, wenn du sie durch eine andere ersetzt.`,
  },
  rotation: {
    title: 'Schichtfolge',
    body: `Eine Schichtfolge wiederholt sich und füllt deinen Kalender für Monate. Wähle eine übliche Folge oder baue sie Tag für Tag, bis zu 20 Wochen lang.

Am **ersten Tag** beginnt dein Rhythmus von vorn. Eine Folge aus ganzen Wochen kann stattdessen ab dem Montag dieser Woche zählen. Urlaub, Krankheit, eigene Zeiten, Termine und Spesen bleiben erhalten.

Wird an Feiertagen nicht gearbeitet, bleiben sie leer und werden bezahlt. Die letzte Folge kannst du später fortsetzen.`,
  },
  absence: {
    title: 'Krankheit und Abwesenheit',
    body: `- **Krank** und **Bezahlt freigestellt**: Die geplante Schicht wird gutgeschrieben und bezahlt.
- **Unbezahlt**: Es entstehen keine Minusstunden, aber es gibt keinen Lohn. Das passt für Krankengeld und Kind-krank-Tage.
- **Urlaub** senkt dein Soll, um das Tagessoll oder um die geplante Schicht.
- **Freizeitausgleich** baut Plusstunden ab.

Zuschläge laufen weiter, sind dann aber steuerpflichtig. Auf der Lohnabrechnung heißen sie oft **Durchschnitt** oder **Aufschlag**. Im Vertrag stellst du ein, ob der Schnitt der drei Vormonate oder die geplante Schicht zählt.`,
  },
  appointments: {
    title: 'Termine und Vorlagen',
    body: `Jeder Tag kann mehrere Termine haben, mit eigenen Farben, schraffiert oder blinkend. Passen nicht alle in den Kalender, steht dort zum Beispiel **+2**.

Was öfter vorkommt, merkst du dir als Vorlage. Terminvorlagen erscheinen auch unten im Kalender.`,
  },
  expenses: {
    title: 'Spesen',
    body: `Trag am Tag ein, was dein Arbeitgeber dir erstattet, etwa Taxi oder Hotel. Steuerfreie Spesen kommen nach dem Netto zur Auszahlung dazu. Steuerpflichtige zählen zum Brutto.

Auf der Lohnabrechnung findest du steuerfreie Spesen meist unten bei den **Netto-Bezügen**.`,
  },
  holidays: {
    title: 'Feiertage und Bundesland',
    body: `Es gelten die Feiertage des Bundeslands, in dem du **arbeitest**. Der Arbeitsort steht in deinem Vertrag. Sie werden auf dem Gerät berechnet.

Regionale Feiertage wie Mariä Himmelfahrt schaltest du selbst ein oder aus. Ein eigener Feiertag senkt dein Soll, macht Zuschläge aber nicht steuerfrei.

**Online abgleichen** sendet nur Bundesland und Jahr. Deine Schalter bleiben dabei, wie sie sind.`,
  },
  calculation: {
    title: 'Abrechnung',
    body: `Die Abrechnung zeigt den Weg vom Brutto zur Auszahlung, in der Reihenfolge einer Lohnabrechnung. **Tippe auf eine Zeile**, um Rechnung, Tage und Rechtsgrundlage zu sehen.

Ein Monat ist **unvollständig**, wenn Arbeitstage noch offen sind. Fülle sie aus deiner Schichtfolge oder markiere sie als frei.

Die Jahresübersicht erreichst du oben über die Balken. Nicht berechnet werden unter anderem Kurzarbeit, Pfändungen und Bereitschaftsdienste mit eigener Bewertung.`,
  },
  slipCheck: {
    title: 'Lohnzettel prüfen',
    body: `Trag **Gesamtbrutto** und **Netto** von deiner Lohnabrechnung ein. Das Netto heißt dort oft **Netto-Verdienst** oder **Gesetzliches Netto**. Ein Minus bedeutet: Du hast weniger bekommen als berechnet.

Eine Ursache nennt die App nur, wenn sie damit alle deine Zahlen nachrechnen kann: eine fehlende Schicht oder Zeile, spätere Zuschläge, eine andere Steuerklasse, Kirchensteuer, Rentenversicherung oder der Zuschlag für Kinderlose. Für einen anderen Zusatzbeitrag braucht sie auch die Zeile Krankenversicherung.

Das PDF kannst du an dein Lohnbüro schicken.`,
  },
  whatIf: {
    title: 'Was wäre, wenn',
    body: `Probiere aus, was eine Extraschicht, Überstunden, mehr Lohn, Teilzeit, eine andere Steuerklasse oder eine Betriebsrente ändern. Gespeichert wird nichts.

Verglichen werden zwölf Monate, denn Zuschläge kommen oft später und wirken auf Urlaub und Sonderzahlungen. Gehen Stunden auf dein Zeitkonto, siehst du beides: ausgezahlt oder abgefeiert.`,
  },
  monthInputs: {
    title: 'Angaben zum Monat',
    body: `- Der **Umsatz** ist die Grundlage deiner Provision.
- Der **voraussichtliche Jahreslohn** bestimmt die Steuer auf Einmalzahlungen. Arbeitgeber schätzen ihn verschieden; frag im Lohnbüro nach, wenn die Steuer abweicht.
- **Weitere Zeilen** nehmen alles auf, wofür es keine Regel gibt, etwa eine Nachzahlung oder die Kantine.`,
  },
  rules: {
    title: 'Regeln',
    body: `Regeln beschreiben, was dein Vertrag zusätzlich zahlt oder abzieht.

- **Schicht**: Zuschläge nach Uhrzeit und Tag, und für Überstunden.
- **Tag**: Beträge je Arbeitstag.
- **Monat**: Zulagen, Sonderzahlungen und Abzüge.

Eine neue Regel gilt auch für frühere Monate, wenn du kein Datum setzt. Änderst oder löschst du eine Regel, die schon gezahlt hat, fragt die App nach.`,
  },
  presets: {
    title: 'Tarif wählen',
    body: `Ein Tarif legt gewöhnliche Regeln und Einstellungen an, die du danach ändern kannst. Vorhandene Regeln für Nacht, Sonntag, Feiertag und Überstunden werden ersetzt.

**Maßgeblich ist dein Vertrag.** Haustarife und Regionen weichen ab. Prüfe in der Chemie besonders die Uhrzeiten, in der Metallindustrie Feiertage und Überstunden. Eine kommunale Zusatzversorgung (ZVK) legst du als eigene Regel an.`,
  },
  shiftRules: {
    title: 'Nacht-, Sonntags- und Feiertagszuschlag',
    body: `Ein Nachtzuschlag, Sonntagszuschlag oder Schichtzuschlag zahlt Prozent vom Stundensatz oder Euro je Stunde, für jede Minute, die zu Uhrzeit, Tag und Schicht passt.

Treffen mehrere zusammen, zählt der **höchste**. Viele Tarife zahlen die Nacht aber zusätzlich zum Sonntag. Wähle dann unter „Weitere Optionen“ **Kommt immer dazu**.

Läuft dein Sonntag von 6 bis 6 Uhr, stell **Der Tag beginnt um** auf 6:00. Unbezahlte Pausen bekommen normalerweise keinen Zuschlag.`,
  },
  taxFree: {
    title: 'Steuerfreie Zuschläge',
    body: `Was du bekommst, bestimmt dein Vertrag. Wie viel davon steuerfrei ist, bestimmt § 3b EStG, gemessen am Grundlohn:

- Nacht von 20 bis 6 Uhr: **25 %**, von 0 bis 4 Uhr **40 %** bei Beginn vor Mitternacht
- Sonntag: **50 %**
- Feiertag und Silvester ab 14 Uhr: **125 %**
- Weihnachten ab Heiligabend 14 Uhr und 1. Mai: **150 %**

Der Nachtanteil kommt zum Tagesanteil dazu. Der Grundlohn zählt für die Steuer bis 50 €, für die Sozialversicherung bis 25 € je Stunde.`,
  },
  allowancePayment: {
    title: 'Wann Zuschläge kommen',
    body: `Viele Arbeitgeber zahlen Zuschläge einen oder zwei Monate später. Du erkennst das an einem **früheren Monat neben der Zeile** auf deiner Lohnabrechnung. Im letzten Monat der Beschäftigung wird alles Offene gezahlt.

Steht dort als Faktor ein Betrag mit genau zwei Nachkommastellen, wird der Zuschlag meist je Stunde gerundet. So ist es im TVöD.`,
  },
  overtimeRules: {
    title: 'Zuschlag für Überstunden',
    body: `Der Mehrarbeitszuschlag kommt zum Lohn für die Stunde dazu und ist immer steuerpflichtig. Mehrere Regeln bilden eine Staffel, etwa 25 % ab der ersten und 50 % über zehn Stunden.

Ob Überstunden je **Tag**, **Woche** oder **Monat** zählen oder erst bei der **Auszahlung**, steht in deinem Arbeits- oder Tarifvertrag. Eine Woche gehört zu dem Monat, in dem ihr Sonntag liegt.`,
  },
  dailyRules: {
    title: 'Verpflegung, Fahrtkosten, Anwesenheit',
    body: `**Verpflegung** ist nur steuerfrei, wenn du außerhalb deiner ersten Tätigkeitsstätte arbeitest: 14 € bei mehr als 8 Stunden, 28 € für 24 Stunden (§ 9 Abs. 4a EStG).

**Fahrtkosten** zur Arbeit kommen nur ohne Abzüge an, wenn dein Arbeitgeber sie pauschal versteuert, höchstens in Höhe der Entfernungspauschale (§ 40 Abs. 2 EStG).

Eine monatliche **Anwesenheitsprämie** entfällt durch einen Krankheitstag, nicht durch Urlaub.`,
  },
  monthlyRules: {
    title: 'Zulagen, Provision, VL, Parken',
    body: `- Eine **monatliche Zulage** wie die Pflegezulage zählt zum Brutto und wird in einem Teilmonat meist gekürzt wie das Gehalt. Ein Jobticket-Zuschuss kann ohne Abzüge kommen.
- **Provision** ist ein Anteil am Umsatz des Monats.
- Bei **vermögenswirksamen Leistungen** zählt der Anteil des Arbeitgebers zum Brutto, und die ganze Sparrate geht vom Netto ab.
- Eine **Parkgebühr** geht vom Netto ab.`,
  },
  bonuses: {
    title: 'Urlaubs- und Weihnachtsgeld',
    body: `Urlaubsgeld, Weihnachtsgeld und Prämien sind Einmalzahlungen: ein fester Betrag, ein Anteil am Monatslohn oder am Durchschnitt bestimmter Monate, oder ein Betrag je Urlaubstag. Sie kommen jedes Jahr wieder, wenn du kein Ende setzt.

Die Steuer richtet sich nach deinem Jahreslohn und ist deshalb höher als gewohnt. Beiträge fallen an, soweit die Jahresgrenze noch nicht erreicht ist. Die Vorschau zeigt, was **netto** bleibt.`,
  },
  pensions: {
    title: 'Betriebsrente, VBL und ZVK',
    body: `Bei der **Entgeltumwandlung** geht ein Teil deines Bruttos in die Altersvorsorge. Bis zu den Jahresgrenzen sparst du darauf Steuern und Beiträge. Der Zuschuss des Arbeitgebers zählt zuerst gegen diese Grenzen.

Im öffentlichen Dienst gibt es die **VBL** oder eine kommunale **ZVK**. Die Sätze stehen auf deiner Lohnabrechnung bei „Umlage“ und „Beitrag“.`,
  },
  history: {
    title: 'Lohn und Vertrag ändern',
    body: `Lohn, Vertrag und Steuerdaten gelten jeweils **ab einem Datum**. Eine Erhöhung oder Teilzeit ändert deshalb keine früheren Monate. Das Datum steht im Schreiben deines Arbeitgebers oder auf der ersten Abrechnung mit den neuen Werten.

Hast du dich vertippt, wähle **Eintrag korrigieren**. Steuer- und Versicherungsdaten gelten so, wie sie am letzten Tag des Monats sind.`,
  },
  wage: {
    title: 'Stundenlohn und Gehalt',
    body: `Der Stundenlohn steht auf der Lohnabrechnung in der Spalte **Faktor** oder **Satz**. Das Gehalt ist meist die erste Zeile: **Gehalt**, **Grundentgelt** oder **Tabellenentgelt**, ohne Zulagen.

- Stehen jeden Monat dieselben Stunden da, etwa 151,67, wähle im Vertrag **Feste Monatsstunden**.
- Durch die **Monatsstunden** wird ein Gehalt zum Stundensatz.
- Ein eigener **Stundensatz für Zuschläge** ist nötig, wenn sie sich nicht nach deinem Lohn richten, im TVöD nach Stufe 3.`,
  },
  workingTime: {
    title: 'Wochenstunden und Soll',
    body: `Die Wochenstunden stehen im Arbeitsvertrag und oft oben auf der Lohnabrechnung als **Wöch. Arbeitszeit**.

Dein Tagessoll sind die Wochenstunden geteilt durch die gewählten Wochentage. Feiertage haben kein Soll. Wähle nur dann weniger als fünf Tage, wenn dein Vertrag feste Arbeitstage nennt.

Mit **Keine festen Stunden** gibt es weder Soll noch Überstunden.`,
  },
  taxData: {
    title: 'Steuerklasse und Freibeträge',
    body: `Alles steht in der Kopfzeile deiner Lohnabrechnung:

- **StKl**: die Steuerklasse
- **Faktor**: nur bei Steuerklasse 4 mit Faktorverfahren
- **Ki.Frbtr.** oder **ZKF**: die Kinderfreibeträge, auch halbe
- **Konfession**: Steht dort ev oder rk, zahlst du Kirchensteuer
- **Freibetrag mtl.**: ein Freibetrag vom Finanzamt`,
  },
  taxYear: {
    title: 'Steuerjahr',
    body: `Normalerweise rechnet die App jeden Monat mit den Werten seines Jahres, wie es auch dein Arbeitgeber tut. Lass das Feld dafür leer.

Ein festes Jahr eignet sich zum Vergleichen. Gibt es für ein Jahr keine Werte, gelten die neuesten, und die Abrechnung weist darauf hin.`,
  },
  insurance: {
    title: 'Sozialversicherung',
    body: `Der vierstellige Schlüssel **BGRS** auf deiner Lohnabrechnung steht für Kranken-, Renten-, Arbeitslosen- und Pflegeversicherung. Eine **0** heißt: nicht versichert.

Den **Zusatzbeitrag** nennt deine Krankenkasse. Trag den ganzen Satz ein; du zahlst die Hälfte. Steht auf der Abrechnung nur **KV %**, zieh davon 14,6 ab.`,
  },
  careRate: {
    title: 'Pflegeversicherung und Kinder',
    body: `Wer keine Kinder hat, zahlt ab dem Monat nach dem 23. Geburtstag einen Zuschlag. Eltern zahlen ihn nie mehr. Vom zweiten bis zum fünften Kind unter 25 sinkt der Satz um je 0,25 Punkte.

Auf der Lohnabrechnung steht der Zuschlag oft als **Z** beim PV-Beitrag. Dein Arbeitgeber kann Kinder nur berücksichtigen, wenn er von ihnen weiß.`,
  },
  privateInsurance: {
    title: 'Private Krankenversicherung',
    body: `Trag den monatlichen Beitrag für die **Basisabsicherung** aus Kranken- und Pflegeversicherung ein. Er steht auf der Bescheinigung deines Versicherers und senkt die Lohnsteuer. Den Beitrag selbst überweist du.

Der **Arbeitgeberzuschuss** steht unten auf der Lohnabrechnung und kommt nach dem Netto dazu. Beamtinnen und Beamte bekommen keinen.`,
  },
  employment: {
    title: 'Minijob, Midijob und Beschäftigung',
    body: `Die Art der Beschäftigung stellt die Versicherungen ein. Auf der Lohnabrechnung steht sie als **PGRS**: 101 angestellt, 102 Ausbildung, 106 Werkstudium, 109 Minijob.

Im **Minijob** zahlst du höchstens einen kleinen Rentenbeitrag. Im **Midijob** bis 2.000 € sind die Beiträge ermäßigt. Die App erkennt beides an deinem üblichen Lohn. Rechnet dein Arbeitgeber anders ab, ändere **Abgerechnet als**.`,
  },
  partialMonth: {
    title: 'Eintritt und Austritt',
    body: `**Eintritt** und **Austritt** stehen oben auf der Lohnabrechnung. Davor und danach gibt es weder Lohn noch Soll.

In einem angebrochenen Monat wird ein Gehalt nach Kalendertagen gekürzt und tageweise versteuert. Auch dein Urlaubsanspruch kann anteilig sein.`,
  },
  timeAccount: {
    title: 'Zeitkonto',
    body: `**Gearbeitet + Gutschrift − Soll = Überstunden.** Dazu kommen Korrekturen, und ausgezahlte Stunden gehen ab. Tippe auf einen Monat, um Wochen und Tage zu sehen.

Das Soll läuft nur zwischen deinem ersten und letzten geplanten Tag. Eine Lücke von mehr als 14 Tagen zählt nicht. Ungeplante Monate erzeugen also keine Minusstunden.

Der **Anfangsstand** gilt zu Beginn seines Monats, egal was davor eingetragen ist. Weicht der Zeitnachweis deines Arbeitgebers ab, gleiche ihn mit einer **Korrektur** an.`,
  },
  overtimeAccount: {
    title: 'Überstundenkonto',
    body: `Hier siehst du, wie viele Stunden du aufgebaut, abgefeiert und ausgezahlt bekommen hast, und was die offenen brutto und netto wert sind.

Eine **Auszahlung** erscheint auf der Abrechnung ihres Monats. Eine **Obergrenze** steht in deiner Betriebsvereinbarung: Was darüber liegt, wird am Monatsende ausgezahlt, bei 0 also jede Überstunde.`,
  },
  vacation: {
    title: 'Urlaub',
    body: `Dein Anspruch steht im Vertrag und oft oben auf der Lohnabrechnung als **Url. Anspr.** Es zählen Tage mit geplanter Schicht oder mit Soll, auch halbe.

Beginnst du ab dem 1. Juli oder gehst bis zum 30. Juni, gibt es ein Zwölftel je vollem Monat.

Resturlaub wird übertragen und zuerst verbraucht. Den Übertrag aus der Zeit vor der App trägst du selbst ein. Die App warnt vor dem Stichtag, zieht die Tage aber erst ab, wenn du es bestätigst.`,
  },
  reports: {
    title: 'Berichte',
    body: `Wähle Stunden, Lohn, Spesen oder Termine und einen Zeitraum. Die Tabelle lässt sich zur Seite schieben. Der Lohnbericht zeigt immer ganze Monate.

Du kannst den Bericht drucken oder als PDF oder CSV teilen. In der CSV-Datei stehen Dezimalstunden, damit Excel damit rechnen kann.`,
  },
  print: {
    title: 'Monat drucken',
    body: `Der Monat passt mit Farben und Legende auf eine A4-Seite. Blinkende Termine werden fett gedruckt.

Gibt es keinen Druckdienst, wird das PDF geteilt. Als **Bild** verschickst du deinen Plan am schnellsten im Familienchat.`,
  },
  backup: {
    title: 'Sicherung, Import und Export',
    body: `Deine Daten liegen nur auf diesem Gerät und sind **nicht** in dessen Cloud-Sicherung. Erstelle deshalb regelmäßig eine Sicherung und bewahre sie woanders auf. Sie enthält alle Profile und ist nicht verschlüsselt.

Beim Einspielen wird die Datei erst ganz geprüft. Sie ersetzt die Profile, die sie enthält; andere bleiben. Zum zuletzt ersetzten Stand kannst du zurückwechseln.

Für andere Apps gibt es deine Tage als CSV und deine Schichten als Kalenderdatei.`,
  },
  profiles: {
    title: 'Profile',
    body: `Jede Person und jeder Job bekommt ein eigenes Profil, mit eigenen Schichten, Regeln und Steuerdaten. Du wechselst oben im Menü.

Löschst du ein Profil, werden alle seine Daten von diesem Gerät entfernt. Zurück bekommst du sie nur aus einer Sicherung.`,
  },
  layout: {
    title: 'Layout',
    body: `Wähle ein fertiges Layout oder stelle ein eigenes zusammen: Farbe, hell oder dunkel, Schrift, Größe, Raster und was ein Tag zeigt. Es gilt für alle Profile.

Ist auf deinem Gerät „Bewegung reduzieren“ eingeschaltet, erscheinen blinkende Termine fett.`,
  },
  widgets: {
    title: 'Widgets',
    body: `Auf Android gibt es zwei Widgets: **Heute** mit der nächsten Schicht, und den **Monat**. Für jedes wählst du Profil, Layout und Farben.

Sie bleiben mindestens 60 Tage aktuell, auch wenn du die App nicht öffnest. Nach Mitternacht kann es eine halbe Stunde dauern. Löschst du das gewählte Profil, zeigen sie das aktive.`,
  },
  trial: {
    title: 'Testphase und Vollversion',
    body: `30 Tage lang kannst du alles nutzen. Danach brauchen Lohnberechnung, Vorlagen und eigene Layouts die Vollversion. Kalender, Stunden, Konten und Sicherung bleiben frei.

Der Kauf gilt für alle Profile auf dem Gerät. Auf einem neuen Gerät tippst du auf **Kauf wiederherstellen**. Steht die Uhr des Geräts vor dem ersten Start, gilt die Testphase als abgelaufen.`,
  },
};
