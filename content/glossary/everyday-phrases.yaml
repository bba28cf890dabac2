ah: 啊
baa: 咩（羊叫声）
beep: 嘀嘀声
bye: 再见 | waving-hand-light
course: 课程；当然
dear: 亲爱的；哎呀
excuse: 原谅
excuse me: 打扰一下
get up: 起床
give up: 放弃
go home: 回家 | house
go to bed: 上床睡觉 | person-in-bed-light
go to school: 去上学 | school
good night: 晚安 | crescent-moon
goodbye: 再见 | waving-hand-light
grow up: 长大
ha: 哈
hello: 你好 | waving-hand-light
hey: 嘿
hi: 嗨 | waving-hand-light
hooray: 好哇 | party-popper
hurry up: 快点 | person-running-light
in front of: 在……前面
line up: 排队
look after: 照顾
look for: 寻找 | magnifying-glass-tilted-left
miaow: 喵（猫叫声）
miss: 想念；错过；没打中；女士
moo: 哞（牛叫声）
mr: 先生
mrs: 夫人
next to: 紧挨着
of course: 当然
oh: 哦；哎呀
ok: 好的 | ok-hand-light
on foot: 步行 | person-walking-light
on time: 准时
oops: 哎呀
ouch: 哎哟
pick up: 捡起
please: 请
put on: 穿上；戴上
quack: 嘎（鸭叫声）
shh: 嘘 | shushing-face
sir: 先生
sit down: 坐下
sorry: 对不起；难过的 | person-bowing-light
stand up: 起立 | person-standing-light
sure: 确信的；当然
take off: 脱下；起飞
take turns: 轮流
thank: 感谢
thank you: 谢谢你
thanks: 谢谢
try on: 试穿
turn off: 关掉
turn on: 打开
wake up: 醒来 | alarm-clock
welcome: 欢迎
woof: 汪（狗叫声）
wow: 哇
