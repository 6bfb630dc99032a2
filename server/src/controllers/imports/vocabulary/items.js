import { meanings } from '#server/formats/sheets/words.js';

const FIGURE = /^\D{0,4}\d[\d.,'\s]*\D{0,4}$/;

// The notation is explained in clients.js.
export const ITEM_WORDS = {
  owners: 'Item, Product, Variant, Service, Default, Producto, Artículo, Produit, Article, Artikel, Produkt',
  fields: {
    name: {
      headings: `Item name, Product name, Product/Service name, Product/Service, Product/Service full name, Name,
        Title, Service name, Nombre, Nombre del producto, Nombre del artículo, Nom, Nom du produit, Nom de l'article,
        Désignation, Libellé, Intitulé, Bezeichnung, Artikelbezeichnung, Artikelname, Produktname, Produktbezeichnung,
        Titel, Titre, Título, Product, Item, Product key, Producto, Artículo, Concepto, Produit, Article, Artikel,
        Produkt, Label, Service, Servicio, Prestation, Leistung, Kurztext`,
    },
    description: {
      headings: `Description, Sales description, Short description, Descripción, Beschreibung, Artikelbeschreibung`,
    },
    variant: {
      headings: 'Variation name, Variant name, Option 1 value, Option 2 value, Option 3 value',
      several: true,
    },
    handle: { headings: 'Handle, URL handle' },
    sku: {
      headings: `SKU, Variant SKU, Item code, Product code, Stock code, Item number, Product number, Part number,
        Article number, Code, Reference, Ref, Internal reference, Referencia, Código, Cód., Código de producto,
        Référence, UGS, Code article, Code produit, Artikelnummer, Art.-Nr., Produktnummer, Artikelcode, Bestellnummer,
        *SKU*, *Product ID, *Item ID`,
      // A bare number under such a heading is only the other tool's row id.
      unless: /^\d+$/,
    },
    kind: {
      headings: `Kind, Type, Product type, Item type, Inventory type, Clase, Tipo, Nature, Art, Typ, Artikeltyp,
        Artikelart, Detailed type, Item group, Kategorie, Tipo de producto, Type de produit, Type d'article`,
      several: true,
    },
    price: {
      type: 'money',
      tax: 'without',
      headings: `Sales price, Selling price, Sales unit price, Sales price / Rate, Regular price, Variant price,
        Standard selling rate, lst_price, Price, Unit price, Retail price, List price, Sell price, Rate, Sales rate,
        Standard rate, Hourly rate, Precio, Precio de venta, Precio unitario, Precio normal, Prix, Prix de vente,
        Prix unitaire, Tarif, Tarif régulier, PU, Preis, Verkaufspreis, Einzelpreis, Stückpreis, Regulärer Preis,
        Listenpreis, VK, VK-Preis, Sale price, PVP, Amount, Importe, Net, Netto, Gross, Brutto, Price*,
        Selling price*, Sales price*, Unit price*, Precio*, Prix*, Preis*, Verkaufspreis*, Bruttopreis*, VK*`,
      looks: FIGURE,
      neverWith: /\b(id|code|group|date|cost|purchase|ek|fournisseur)\b|preis(einheit|gruppe|basis)/,
    },
    cost: {
      type: 'money',
      tax: 'without',
      headings: `Cost, Cost price, Unit cost, Cost per item, Purchase cost, Purchase price, Purchases unit price,
        Purchase rate, Buying price, Buy price, Supply price, Standard cost, Cost of goods, Coste, Costo,
        Precio de coste, Precio de costo, Precio de compra, Coste unitario, Coût, Prix d'achat, Average cost,
        Prix de revient, Coût unitaire, Coût d'achat, Einkaufspreis, EK, EK-Preis, Preis EK, Kosten, Valuation rate,
        Standard price`,
    },
    stock: {
      type: 'count',
      headings: `Quantity on hand, Qty on hand, Stock on hand, On hand, Opening stock, Stock, In stock, Units in stock,
        Stock quantity, Stock qty, Quantity in stock, Qty in stock, In stock quantity, Stock level, Current stock, Inventory qty,
        Inventory quantity, Inventory, Variant inventory qty, Existencias, Existencia, Inventario, Stock actual,
        Stock inicial, Quantité en stock, Qté en stock, En stock, Stock initial, Stock physique, Bestand, Lagerbestand,
        Anfangsbestand, Lagermenge, Quantity, Qty, Cantidad, Unidades, Quantité, Qté, Menge, Anzahl, Stückzahl,
        Qty available, Available quantity, Real stock, Stock réel, Current quantity*`,
      looks: FIGURE,
      addsUp: true,
    },
    reorderLevel: {
      type: 'count',
      headings: `Reorder level, Reorder point, Reorder pt, Minimum stock, Min stock, Low stock amount, Low stock,
        Low stock threshold, Nivel de reposición, Stock mínimo, Punto de pedido, Seuil de réapprovisionnement,
        Seuil d'alerte, Stock minimum, Stock mini, Stock d'alerte, Meldebestand, Mindestbestand, Stock alert count*`,
    },
    unit: {
      headings: `Unit, Usage unit, Unit of measure, UOM, U/M, Unidad, Unidad de medida, Unité, Unité de mesure,
        Einheit, Mengeneinheit, ME, Maßeinheit, Stock UOM, uom_id`,
    },
    taxRate: {
      type: 'percent',
      headings: `Tax rate, Tax %, Tax percentage, Tax rate 1, Sales tax rate, VAT rate, VAT %, VAT, Tax, GST, GST %,
        Tipo impositivo, IVA, % IVA, IVA %, Tipo de IVA, Impuesto, Taux de taxe, Taux de TVA, TVA, TVA %, Steuersatz,
        MwSt, MwSt %, MwSt-Satz, USt, USt %, USt-Satz, Mehrwertsteuer, Umsatzsteuer, Steuer, Steuerart,
        Tax on sales, Intra state tax rate, GST rate`,
    },
    taxNames: { headings: 'Tax names, Steuernamen, Nombres de impuestos, Noms des taxes' },
    taxable: { headings: 'Taxable, Variant taxable, Is taxable, Tax status, Tax class, Tax preference', several: true },
    includesTax: { headings: 'Price/Rate includes tax, Price includes tax, Sales tax included, Is inclusive tax' },
    counted: { headings: 'Counted in stock, Im Bestand gezählt, Se cuenta en existencias, Compté en stock' },
    archived: { headings: 'Archived, Archivado, Archivé, Archiviert' },
  },
};

export const itemKindOf = meanings({
  service:
    'Service, Services, Labour, Labor, Servicio, Servicios, Prestation, Dienstleistung, Leistung, Simple virtual',
  // A shop lists the family of some variants as a row of its own.
  family: 'Variable, Grouped, Category',
});

export const isOnlyVariant = meanings({ yes: 'Default Title, Regular, Default, Normal' });
export const isOpenPrice = meanings({ yes: 'Variable, Free, Gratis, Gratuit, Kostenlos' });
