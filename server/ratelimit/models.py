from django.db import models


class Counter(models.Model):
    """The number of events under one key in a fixed window that ends at `expires_at`."""

    key = models.CharField(primary_key=True, max_length=64)
    event_count = models.PositiveIntegerField()
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.key
