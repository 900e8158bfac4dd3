/** Metro turns the PDF viewer's page into an asset's number. */
export default 1;
