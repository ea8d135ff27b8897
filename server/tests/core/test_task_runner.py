import asyncio
import json
import runpy

from itacate.core.task_runner import TaskRunner


def run_tasks(celery, task_names):
    """Blocks: like a worker process, the tasks' runner owns an event loop."""
    return [celery.tasks[name].apply().state for name in task_names]


async def test_every_scheduled_task_of_the_production_worker_runs(runtime, capsys, monkeypatch):
    runners = []
    monkeypatch.setattr(
        "itacate.tasks.TaskRunner",
        lambda settings: runners.append(TaskRunner(settings)) or runners[0],
    )
    celery = runpy.run_module("itacate.worker")["app"]
    capsys.readouterr()

    def run_schedule():
        with runners[0].loop_runner as loop_runner:
            states = run_tasks(celery, celery.conf.beat_schedule)
            loop_runner.run(runners[0].runtime.close())
        return states

    states = await asyncio.to_thread(run_schedule)

    assert set(states) == {"SUCCESS"}
    assert capsys.readouterr().out == ""


async def test_failed_task_is_logged_by_name_without_its_message(settings, app, capsys):
    phone_number = "+525512345678"

    async def raise_error(_session):
        raise ValueError(phone_number)

    runner = TaskRunner(settings)
    runner.register_task("failing_task", raise_error)

    def run_task():
        with runner.loop_runner:
            run_tasks(runner.celery, ["failing_task"])

    await asyncio.to_thread(run_task)

    log = capsys.readouterr().out
    assert (json.loads(log)["event"], json.loads(log)["task"]) == (
        "unexpected_error",
        "failing_task",
    )
    assert phone_number not in log
