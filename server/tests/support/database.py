"""Direct access to the test database."""

from keydue_server.database import db


def dump_database(app):
    """Return every row, by table name."""
    with app.app_context():
        return {
            table.name: [dict(row) for row in db.session.execute(table.select()).mappings()]
            for table in db.metadata.sorted_tables
        }


def restore_database(app, dump):
    delete_all_rows(app)
    with app.app_context():
        for table in db.metadata.sorted_tables:
            if dump[table.name]:
                db.session.execute(table.insert(), dump[table.name])
        db.session.commit()


def delete_all_rows(app):
    with app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
