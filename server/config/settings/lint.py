"""Settings for commands that inspect the code and need no database."""

from .test import *

DATABASES = {}
