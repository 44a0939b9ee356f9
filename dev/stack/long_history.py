"""Creates an account with a ride on each of the last 2,000 days. Usage: long_history.py EMAIL"""

import os
import sys

from benchmarks.support.accounts import create_account
from chainring.app import create_app
from chainring.database import db
from chainring.users.models import User

RIDE_COUNT = 2000
DISTINCT_RIDE_COUNT = 40

app = create_app(os.environ)
client = create_account(app, RIDE_COUNT, DISTINCT_RIDE_COUNT)
user_id = client.get("/users/me").get_json()["id"]
with app.app_context():
    db.session.get_one(User, user_id).email = sys.argv[1]
    db.session.commit()
