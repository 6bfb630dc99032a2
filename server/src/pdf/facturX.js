export const ARCHIVAL = { subset: 'PDF/A-3b', pdfVersion: '1.7' };

const FILE_NAME = 'factur-x.xml';
const NAMESPACE = 'urn:factur-x:pdfa:CrossIndustryDocument:invoice:1p0#';
const PROPERTIES = {
  DocumentType: 'INVOICE',
  DocumentFileName: FILE_NAME,
  Version: '1.0',
  ConformanceLevel: 'EN 16931',
};

const declared = (name) => `<rdf:li rdf:parseType="Resource">
<pdfaProperty:name>${name}</pdfaProperty:name><pdfaProperty:valueType>Text</pdfaProperty:valueType>
<pdfaProperty:category>external</pdfaProperty:category><pdfaProperty:description>${name}</pdfaProperty:description>
</rdf:li>`;

// PDF/A allows only metadata whose schema the file itself declares.
const METADATA = `<rdf:Description rdf:about="" xmlns:fx="${NAMESPACE}">
${Object.entries(PROPERTIES)
  .map(([name, value]) => `<fx:${name}>${value}</fx:${name}>`)
  .join('')}
</rdf:Description>
<rdf:Description rdf:about="" xmlns:pdfaExtension="http://www.aiim.org/pdfa/ns/extension/"
 xmlns:pdfaSchema="http://www.aiim.org/pdfa/ns/schema#" xmlns:pdfaProperty="http://www.aiim.org/pdfa/ns/property#">
<pdfaExtension:schemas><rdf:Bag><rdf:li rdf:parseType="Resource">
<pdfaSchema:schema>Factur-X PDFA Extension Schema</pdfaSchema:schema>
<pdfaSchema:namespaceURI>${NAMESPACE}</pdfaSchema:namespaceURI><pdfaSchema:prefix>fx</pdfaSchema:prefix>
<pdfaSchema:property><rdf:Seq>${Object.keys(PROPERTIES).map(declared).join('')}</rdf:Seq></pdfaSchema:property>
</rdf:li></rdf:Bag></pdfaExtension:schemas>
</rdf:Description>`;

export function attachFacturX(pdf, { xml, issuedAt }) {
  const dates = { creationDate: new Date(issuedAt), modifiedDate: new Date(issuedAt) };
  pdf.file(Buffer.from(xml), { name: FILE_NAME, type: 'text/xml', relationship: 'Alternative', ...dates });
  pdf.appendXML(METADATA);
}
