export function Card({ icon: Icon, title, children }) {
  return (
    <section className="card">
      <h2>
        <span className="card-icon">
          <Icon size={16} />
        </span>
        {title}
      </h2>
      {children}
    </section>
  );
}

/** A card that lists `items`, which are React nodes, or shows `emptyText`. */
export function ListCard({ items, emptyText, ...cardProps }) {
  return (
    <Card {...cardProps}>
      {items.length === 0 ? (
        <p>{emptyText}</p>
      ) : (
        <ul>
          {items.map((item, index) => (
            <li key={index}>{item}</li>
          ))}
        </ul>
      )}
    </Card>
  );
}
