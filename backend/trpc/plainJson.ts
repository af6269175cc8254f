class PlainJson {
  constructor(private readonly reply: object) {}

  toJSON() {
    return this.reply;
  }
}

/**
 * Marks a large reply that holds nothing but JSON. superjson leaves an instance of a class that it does not know as it
 * is, whereas its search of each value for dates and maps would hold the event loop for up to a second.
 */
export const plainJson = <Reply extends object>(reply: Reply) => new PlainJson(reply) as Reply;
